import type { PlannedCallout, PlannedRound } from '@/features/session-setup';
import { sumBy } from '@/shared/utils/collections';

function selectByWeight(
  pool: readonly PlannedCallout[],
  random: () => number,
): PlannedCallout | null {
  const totalWeight = sumBy(pool, ({ weight }) => weight);
  let remainingWeight = random() * totalWeight;
  for (const callout of pool) {
    remainingWeight -= callout.weight;
    if (remainingWeight < 0) return callout;
  }
  // Rounding can leave `remainingWeight` at 0 after the last entry.
  return pool.at(-1) ?? null;
}

/**
 * Draws the kind by `round.combinationShare`, then an entry of that kind by weight.
 * `previousSequenceKey` is drawn only when the round has no other entry.
 * Returns null when both pools are empty. `random` returns values in [0, 1).
 */
export function selectCallout(
  round: PlannedRound,
  previousSequenceKey: string | null,
  random: () => number,
): PlannedCallout | null {
  const isEligible = (callout: PlannedCallout) => callout.sequenceKey !== previousSequenceKey;
  const techniques = round.techniquePool.filter(isEligible);
  const combinations = round.combinationPool.filter(isEligible);

  if (techniques.length === 0 && combinations.length === 0) {
    return round.techniquePool[0] ?? round.combinationPool[0] ?? null;
  }
  if (combinations.length === 0) return selectByWeight(techniques, random);
  if (techniques.length === 0) return selectByWeight(combinations, random);
  return selectByWeight(random() < round.combinationShare ? combinations : techniques, random);
}

/** Draws one of `callout.followUpNames` with equal probability. Null when it has none. */
export function selectFollowUp(callout: PlannedCallout, random: () => number): string | null {
  const { followUpNames } = callout;
  return followUpNames[Math.floor(random() * followUpNames.length)] ?? null;
}
