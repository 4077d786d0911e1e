import type { ReactElement } from 'react';

import { Chip, ChipScroller } from '@/shared/ui';

import { CATEGORY_LABELS, TECHNIQUE_CATEGORIES, type TechniqueCategory } from '../domain/catalog';

type CategoryChipsProps = {
  selectedCategory: TechniqueCategory | null;
  onChange: (category: TechniqueCategory | null) => void;
};

export function CategoryChips({ selectedCategory, onChange }: CategoryChipsProps): ReactElement {
  return (
    <ChipScroller>
      {[null, ...TECHNIQUE_CATEGORIES].map((category) => (
        <Chip
          key={category ?? 'all'}
          role="radio"
          label={category === null ? 'All' : CATEGORY_LABELS[category].plural}
          isChecked={category === selectedCategory}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipScroller>
  );
}
