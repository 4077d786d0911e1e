/** Joins `parts`, less the absent ones, into one accessibility label. */
export function buildAccessibilityLabel(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
