import type { ReactElement } from 'react';

import { SearchField, SegmentedControl } from '@/shared/ui';

import type { CatalogSearch } from '../domain/catalogSearch';
import { CategoryChips } from './CategoryChips';

const REF_TYPE_LABELS = { technique: 'Techniques', combination: 'Combinations' };

type CatalogFiltersProps = { search: CatalogSearch; onChange: (search: CatalogSearch) => void };

export function CatalogFilters({ search, onChange }: CatalogFiltersProps): ReactElement {
  return (
    <>
      <SegmentedControl
        label="Show"
        values={['technique', 'combination'] as const}
        selectedValue={search.refType}
        getLabel={(refType) => REF_TYPE_LABELS[refType]}
        onChange={(refType) => onChange({ ...search, refType })}
      />
      <SearchField query={search.query} onChange={(query) => onChange({ ...search, query })} />
      <CategoryChips
        selectedCategory={search.category}
        onChange={(category) => onChange({ ...search, category })}
      />
    </>
  );
}
