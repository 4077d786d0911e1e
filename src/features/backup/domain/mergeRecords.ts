import {
  collectNameKeys,
  findAvailableName,
  getNameKey,
  type NamedRecord,
} from '@/shared/utils/names';

/** The incoming records whose id is not local. One whose name is taken gets a number. */
export function selectNewNamedRecords<Incoming extends NamedRecord>(
  incomingRecords: readonly Incoming[],
  localRecords: readonly NamedRecord[],
): Incoming[] {
  const localIds = new Set(localRecords.map(({ id }) => id));
  const usedNameKeys = collectNameKeys(localRecords);
  return incomingRecords
    .filter(({ id }) => !localIds.has(id))
    .map((record) => {
      const name = findAvailableName(record.name, usedNameKeys);
      usedNameKeys.add(getNameKey(name));
      return { ...record, name };
    });
}
