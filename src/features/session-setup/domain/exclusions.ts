import {
  CATEGORY_LABELS,
  listCategoryTechniques,
  TECHNIQUE_CATEGORIES,
  type Catalog,
} from '@/features/catalog';

import type { SessionConfig } from './sessionConfig';

/** Names the excluded techniques, with a wholly excluded category as one word. Null for none. */
export function describeExclusions(
  excludedIds: readonly string[],
  catalog: Catalog,
): string | null {
  const names = TECHNIQUE_CATEGORIES.flatMap((category) => {
    const techniques = listCategoryTechniques(catalog, category);
    const excluded = techniques.filter(({ id }) => excludedIds.includes(id));
    return excluded.length === techniques.length
      ? [CATEGORY_LABELS[category].plural]
      : excluded.map(({ name }) => name);
  });
  return names.length === 0 ? null : names.join(', ');
}

/** `config` with the exclusions of `currentConfig` added, since one of them may protect an injury. */
export function keepExclusions(config: SessionConfig, currentConfig: SessionConfig): SessionConfig {
  const excludedIds = new Set([
    ...currentConfig.excludedTechniqueIds,
    ...config.excludedTechniqueIds,
  ]);
  return { ...config, excludedTechniqueIds: [...excludedIds] };
}
