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

export function findStyleEntry(
  entries: readonly StyleEntry[],
  entryRef: EntryRef,
): StyleEntry | undefined {
  return entries.find((entry) => getEntryKey(entry) === getEntryKey(entryRef));
}

/** Adds the entry, removes it, or moves it to `groupId` when it has another group. */
export function toggleStyleEntry(
  entries: readonly StyleEntry[],
  entryRef: EntryRef,
  groupId: string | null,
): StyleEntry[] {
  const existing = findStyleEntry(entries, entryRef);
  if (!existing) return [...entries, { ...entryRef, groupId, weight: DEFAULT_WEIGHT }];
  if (existing.groupId === groupId) return entries.filter((entry) => entry !== existing);
  return entries.map((entry) => (entry === existing ? { ...entry, groupId } : entry));
}

/** The Beginner entries and each technique that `group` renames, all with that group's names. */
export function suggestGroupEntries(catalog: Catalog, group: TechniqueGroup): StyleEntry[] {
  const sourceGroup = resolveCalloutGroup(catalog, group.sourceGroupId, true);
  const beginnerEntries = catalog.styles.get(BEGINNER_STYLE_ID)?.entries ?? [];
  const renamedTechniques = [...catalog.techniques.keys()]
    .filter((id) => group.techniqueNames[id] !== sourceGroup.techniqueNames[id])
    .map((refId): EntryRef => ({ refType: 'technique', refId }))
    .filter((entryRef) => !findStyleEntry(beginnerEntries, entryRef));
  return [...beginnerEntries, ...renamedTechniques].map((entryRef) => ({
    ...entryRef,
    weight: DEFAULT_WEIGHT,
    groupId: group.id,
  }));
}
