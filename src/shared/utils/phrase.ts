/** Joins a callout's step names into one utterance. The commas make the voice separate them. */
export function buildPhrase(stepNames: readonly string[]): string {
  return stepNames.join(', ');
}
