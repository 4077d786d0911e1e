import type { SimulatedPhone } from './simulatedPhone';

/** The text of each utterance, in the order spoken. */
export function listPhrases(phone: SimulatedPhone): string[] {
  return phone.utterances.map(({ text }) => text);
}

/** The result of `listPhrases` without duplicates, sorted. */
export function listDistinctPhrases(phone: SimulatedPhone): string[] {
  return [...new Set(listPhrases(phone))].sort();
}
