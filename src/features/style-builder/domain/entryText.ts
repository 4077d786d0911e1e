import {
  findEntry,
  getEntrySteps,
  getStepNames,
  type Catalog,
  type EntryRef,
} from '@/features/catalog';
import { buildPhrase } from '@/shared/utils/phrase';

/** What is called for the entry with `groupId`, and its Library name where that differs. */
export function describeEntry(
  catalog: Catalog,
  entryRef: EntryRef,
  groupId: string | null,
): { title: string; libraryName: string | undefined } {
  const group = groupId === null ? undefined : catalog.groups.get(groupId);
  const title = buildPhrase(getStepNames(catalog, getEntrySteps(catalog, entryRef), group));
  const libraryName = findEntry(catalog, entryRef)?.name;
  return { title, libraryName: libraryName === title ? undefined : libraryName };
}
