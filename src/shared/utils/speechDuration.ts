const UTTERANCE_OVERHEAD_MS = 300;
const MS_PER_CHARACTER = 75;

/** Estimates how long `text` takes to speak at a rate of `1 + rateOffset`. */
export function estimateSpeechDurationMs(text: string, rateOffset: number): number {
  return Math.round((UTTERANCE_OVERHEAD_MS + MS_PER_CHARACTER * text.length) / (1 + rateOffset));
}
