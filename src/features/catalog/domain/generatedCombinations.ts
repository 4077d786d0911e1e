import transitionsJson from '../content/transitions.json';
import type { Catalog } from './catalog';
import { getTechnique } from './catalogLookup';

const TRANSITIONS: Partial<Record<string, string[]>> = transitionsJson;
const MAX_KICK_COUNT = 2;
const MAX_REPEAT_COUNT = 2;

function isWithinLimits(catalog: Catalog, sequence: readonly string[]): boolean {
  const kickCount = sequence.filter((id) => getTechnique(catalog, id).category === 'kick').length;
  const repeatCount = sequence.filter((id) => id === sequence.at(-1)).length;
  return kickCount <= MAX_KICK_COUNT && repeatCount <= MAX_REPEAT_COUNT;
}

/** Lists every sequence of `stepCount` ids from `techniqueIds` that the transition table allows. */
export function generateSequences(
  catalog: Catalog,
  techniqueIds: readonly string[],
  stepCount: number,
): string[][] {
  if (stepCount === 1) return techniqueIds.map((id) => [id]);
  return generateSequences(catalog, techniqueIds, stepCount - 1).flatMap((prefix) =>
    (TRANSITIONS[prefix.at(-1) ?? ''] ?? [])
      .filter((nextId) => techniqueIds.includes(nextId))
      .map((nextId) => [...prefix, nextId])
      .filter((sequence) => isWithinLimits(catalog, sequence)),
  );
}
