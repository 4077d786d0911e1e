import {
  BEGINNER_STYLE_ID,
  customStyleSchema,
  DEFAULT_WEIGHT,
  getEntryKey,
  resolveCalloutGroup,
  type Catalog,
  type EntryRef,
  type StyleEntry,
  type TechniqueGroup,
} from '@/features/catalog';
import { createUniqueNameSchema } from '@/shared/utils/names';

export function createStyleFormSchema(catalog: Catalog, styleId: string): typeof customStyleSchema {
  return customStyleSchema.extend({
    name: createUniqueNameSchema(catalog.styles.values(), styleId),
    entries: customStyleSchema.shape.entries.min(1, 'Add at least one technique before you save.'),
  });
}

export function findPick(
  entries: readonly StyleEntry[],
  entryRef: EntryRef,
): StyleEntry | undefined {
  return entries.find((entry) => getEntryKey(entry) === getEntryKey(entryRef));
}

/** Adds the pick, removes it, or moves it to `groupId` when it was picked from another source. */
export function togglePick(
  entries: readonly StyleEntry[],
  entryRef: EntryRef,
  groupId: string | null,
): StyleEntry[] {
  const pick = findPick(entries, entryRef);
  if (!pick) return [...entries, { ...entryRef, groupId, weight: DEFAULT_WEIGHT }];
  if (pick.groupId === groupId) return entries.filter((entry) => entry !== pick);
  return entries.map((entry) => (entry === pick ? { ...entry, groupId } : entry));
}

/** The Beginner entries and each technique that `group` renames, all with that group's names. */
export function suggestGroupEntries(catalog: Catalog, group: TechniqueGroup): StyleEntry[] {
  const sourceGroup = resolveCalloutGroup(catalog, group.sourceGroupId, true);
  const beginnerEntries = catalog.styles.get(BEGINNER_STYLE_ID)?.entries ?? [];
  const renamedTechniques = [...catalog.techniques.keys()]
    .filter((id) => group.techniqueNames[id] !== sourceGroup.techniqueNames[id])
    .map((refId): EntryRef => ({ refType: 'technique', refId }))
    .filter((entryRef) => !findPick(beginnerEntries, entryRef));
  return [...beginnerEntries, ...renamedTechniques].map((entryRef) => ({
    ...entryRef,
    weight: DEFAULT_WEIGHT,
    groupId: group.id,
  }));
}
