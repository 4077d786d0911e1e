import { toDayNumber } from '@/shared/utils/localDate';

/** A day counts towards a streak when one of its sessions has at least this much work. */
export const MIN_STREAK_WORK_SEC = 60;

/**
 * Counts back from `today` if it is in `trainingDates`, otherwise from yesterday.
 * `trainingDates` is distinct and ascending. Dates after `today` are ignored.
 */
export function computeStreakLength(trainingDates: readonly string[], today: string): number {
  const pastDates = trainingDates.filter((date) => date <= today).reverse();
  const firstExpectedDay = toDayNumber(today) - (pastDates[0] === today ? 0 : 1);
  const gapIndex = pastDates.findIndex(
    (date, dateIndex) => toDayNumber(date) !== firstExpectedDay - dateIndex,
  );
  return gapIndex === -1 ? pastDates.length : gapIndex;
}

/** The longest run of consecutive dates up to `today`. `trainingDates` is distinct and ascending. */
export function computeBestStreakLength(trainingDates: readonly string[], today: string): number {
  let bestLength = 0;
  let runLength = 0;
  let previousDay = Number.NEGATIVE_INFINITY;
  for (const date of trainingDates) {
    if (date > today) break;
    const day = toDayNumber(date);
    runLength = day === previousDay + 1 ? runLength + 1 : 1;
    bestLength = Math.max(bestLength, runLength);
    previousDay = day;
  }
  return bestLength;
}
