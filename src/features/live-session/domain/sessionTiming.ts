/** From a bell or a resume to the first phrase. */
export const FIRST_PHRASE_DELAY_MS = 1000;
/** From the end of an announcement in a round to the next callout. */
export const ANNOUNCEMENT_GAP_MS = 500;
/** From the end of a combination to its follow-up. */
export const FOLLOW_UP_DELAY_MS = 800;
/** A follow-up that a stall delays by more than this is dropped. */
export const MAX_FOLLOW_UP_LATENESS_MS = 1000;
/** From the clap to the end of the round. */
export const CLAP_OFFSET_MS = 10_000;
/** From the next round's announcement to the end of the rest. */
export const ROUND_ANNOUNCEMENT_OFFSET_MS = 5000;
/** From the latest estimated end of the introduction to the first bell. */
export const INTRODUCTION_MARGIN_MS = 1000;
export const EXERCISE_INTERVAL_MS = 10_000;
/** The upper bound on the duration of the bell assets. */
export const MAX_BELL_DURATION_MS = 3000;

export function computeSpeechTimeoutMs(estimatedDurationMs: number): number {
  return 2 * estimatedDurationMs + 1000;
}
