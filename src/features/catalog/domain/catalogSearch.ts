import type { Catalog, EntryRef, Step, TechniqueCategory, TechniqueGroup } from './catalog';
import { getTechnique } from './catalogLookup';
import { getStepNames } from './stepNames';

export type CatalogSearch = {
  refType: EntryRef['refType'];
  query: string;
  category: TechniqueCategory | null;
  /** Its technique names are searched beside the standard ones. */
  group?: TechniqueGroup;
};

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SEPARATORS = /[\s\-–—_,.·/+>'’]+/g;

function toSearchKey(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase().replace(SEPARATORS, '');
}

/** The query's position in the best matching term: 0 is the whole term, 1 its start, 2 inside. */
function rankMatch(queryKey: string, terms: readonly string[]): number | null {
  const termKeys = terms.map(toSearchKey);
  if (termKeys.includes(queryKey)) return 0;
  if (termKeys.some((key) => key.startsWith(queryKey))) return 1;
  return termKeys.some((key) => key.includes(queryKey)) ? 2 : null;
}

function listSearchTerms(
  catalog: Catalog,
  name: string,
  steps: readonly Step[],
  group?: TechniqueGroup,
): string[] {
  const techniques = steps.map((step) => getTechnique(catalog, step.techniqueId));
  return [
    name,
    techniques.map(({ code }) => code).join(''),
    techniques.map(({ thaiName }) => thaiName).join(''),
    getStepNames(catalog, steps).join(''),
    group ? getStepNames(catalog, steps, group).join('') : '',
  ];
}

/** Finds entries by name, Thai name or code, ignoring case, accents and separators. Best first. */
export function searchCatalog(
  catalog: Catalog,
  { refType, query, category, group }: CatalogSearch,
): EntryRef[] {
  const candidates =
    refType === 'technique'
      ? Array.from(catalog.techniques.values(), ({ id, name }) => ({
          id,
          name,
          steps: [{ techniqueId: id }],
        }))
      : [...catalog.combinations.values()];
  const queryKey = toSearchKey(query);

  return candidates
    .filter(
      ({ steps }) =>
        category === null ||
        steps.some((step) => getTechnique(catalog, step.techniqueId).category === category),
    )
    .flatMap(({ id, name, steps }) => {
      const rank =
        queryKey === '' ? 0 : rankMatch(queryKey, listSearchTerms(catalog, name, steps, group));
      return rank === null ? [] : [{ id, rank }];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ id }) => ({ refType, refId: id }));
}
