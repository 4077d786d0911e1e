import type { ReactElement } from 'react';

import {
  CATEGORY_LABELS,
  listCategoryTechniques,
  TECHNIQUE_CATEGORIES,
  useCatalog,
  type Technique,
} from '@/features/catalog';
import { Section } from '@/shared/ui';

/** One section per category. */
export function TechniqueSections({
  renderTechniques,
}: {
  renderTechniques: (techniques: Technique[]) => ReactElement | ReactElement[];
}): ReactElement[] {
  const catalog = useCatalog();
  return TECHNIQUE_CATEGORIES.map((category) => (
    <Section key={category} title={CATEGORY_LABELS[category].plural}>
      {renderTechniques(listCategoryTechniques(catalog, category))}
    </Section>
  ));
}
