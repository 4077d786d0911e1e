import {
  STANDARD_GROUP_ID,
  type Catalog,
  type Combination,
  type EntryRef,
  type FightingStyle,
  type Step,
  type StyleEntry,
  type Technique,
  type TechniqueCategory,
  type TechniqueGroup,
} from './catalog';

export function getTechnique(catalog: Catalog, techniqueId: string): Technique {
  const technique = catalog.techniques.get(techniqueId);
  if (!technique) throw new Error(`techniqueId "${techniqueId}" is not in the catalog`);
  return technique;
}

export function findEntry(
  catalog: Catalog,
  { refType, refId }: EntryRef,
): Technique | Combination | undefined {
  return refType === 'technique' ? catalog.techniques.get(refId) : catalog.combinations.get(refId);
}

/** The steps of a combination, or a technique as one step. Empty for an unknown combination. */
export function getEntrySteps(catalog: Catalog, { refType, refId }: EntryRef): readonly Step[] {
  if (refType === 'technique') return [{ techniqueId: refId }];
  return catalog.combinations.get(refId)?.steps ?? [];
}

export function getEntryKey({ refType, refId }: EntryRef): string {
  return `${refType}:${refId}`;
}

/** The group with `groupId`, or the standard group when that is null, deleted or locked. */
export function resolveCalloutGroup(
  catalog: Catalog,
  groupId: string | null,
  hasPro: boolean,
): TechniqueGroup {
  const requestedGroup = groupId === null ? undefined : catalog.groups.get(groupId);
  const group =
    requestedGroup && (requestedGroup.builtIn || hasPro)
      ? requestedGroup
      : catalog.groups.get(STANDARD_GROUP_ID);
  if (!group) throw new Error(`groupId "${STANDARD_GROUP_ID}" is not in the catalog`);
  return group;
}

export function findStylesWithEntry(
  catalog: Catalog,
  isMatch: (entry: StyleEntry) => boolean,
): FightingStyle[] {
  return [...catalog.styles.values()].filter((style) => style.entries.some(isMatch));
}

export function listCustomRecords<Item extends { builtIn: boolean }>(
  records: ReadonlyMap<string, Item>,
): Item[] {
  return [...records.values()].filter((record) => !record.builtIn);
}

export function listCategoryTechniques(catalog: Catalog, category: TechniqueCategory): Technique[] {
  return [...catalog.techniques.values()].filter((technique) => technique.category === category);
}
