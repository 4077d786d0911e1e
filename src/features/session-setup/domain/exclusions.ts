import {
  CATEGORY_LABELS,
  listCategoryTechniques,
  TECHNIQUE_CATEGORIES,
  type Catalog,
} from '@/features/catalog';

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
