import { z } from 'zod';

const MAX_NAME_LENGTH = 40;

/** Counts code points, so an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Two names conflict when their keys are equal. */
export function getNameKey(name: string): string {
  return normalizeName(name).toLowerCase();
}

/** The name of a technique, a group, a combination, a style or a preset. */
export const nameSchema = z
  .string()
  .overwrite(normalizeName)
  .min(1, 'Enter a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );

export type NamedRecord = { id: string; name: string };

export function collectNameKeys(records: Iterable<NamedRecord>, ignoredId?: string): Set<string> {
  return new Set(
    Array.from(records)
      .filter(({ id }) => id !== ignoredId)
      .map(({ name }) => getNameKey(name)),
  );
}

/** A `nameSchema` that also rejects the name of any record in `records` other than `ownId`. */
export function createUniqueNameSchema(
  records: Iterable<NamedRecord>,
  ownId: string,
): typeof nameSchema {
  const usedKeys = collectNameKeys(records, ownId);
  return nameSchema.refine(
    (name) => !usedKeys.has(getNameKey(name)),
    'That name is already in use. Choose another.',
  );
}

/** Returns `name`, or the first of "name 2", "name 3"… that is free and fits the length limit. */
export function findAvailableName(name: string, usedKeys: ReadonlySet<string>): string {
  for (let suffixNumber = 1; ; suffixNumber += 1) {
    const suffix = suffixNumber === 1 ? '' : ` ${suffixNumber}`;
    const stem = Array.from(name)
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd();
    if (!usedKeys.has(getNameKey(stem + suffix))) return stem + suffix;
  }
}
