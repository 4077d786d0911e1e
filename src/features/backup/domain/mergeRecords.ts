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
  const newRecords = incomingRecords.filter(({ id }) => !localIds.has(id));
  const assignedKeys = collectNameKeys(localRecords);
  // A numbered name must not take the name of a later record, which would then be renamed too.
  const reservedKeys = collectNameKeys([...localRecords, ...newRecords]);

  return newRecords.map((record) => {
    const name = assignedKeys.has(getNameKey(record.name))
      ? findAvailableName(record.name, reservedKeys)
      : record.name;
    assignedKeys.add(getNameKey(name));
    reservedKeys.add(getNameKey(name));
    return { ...record, name };
  });
}
