// Advance widths of Roboto ExtraBold, in em.
const DIGIT_WIDTH_EM = 0.575;
const COLON_WIDTH_EM = 0.3;
const AVERAGE_LETTER_WIDTH_EM = 0.56;

export const LINE_HEIGHT_EM = 1.18;
const MAX_CALLOUT_FONT_SIZE = 56;
const MIN_CALLOUT_FONT_SIZE = 12;

export type Box = { width: number; height: number };

/** The largest font size at which a clock text such as "2:14" fits `box`. */
export function fitClockFontSize(clockText: string, box: Box): number {
  const widthEm = (clockText.length - 1) * DIGIT_WIDTH_EM + COLON_WIDTH_EM;
  return Math.floor(Math.min(box.width / widthEm, box.height));
}

/** The largest font size at which every line fits `box` without wrapping. */
export function fitCalloutFontSize(lines: readonly string[], box: Box): number {
  const longestLength = Math.max(1, ...lines.map((line) => line.length));
  const sizeForWidth = box.width / (longestLength * AVERAGE_LETTER_WIDTH_EM);
  const sizeForHeight = box.height / (Math.max(1, lines.length) * LINE_HEIGHT_EM);
  return Math.floor(
    Math.max(MIN_CALLOUT_FONT_SIZE, Math.min(MAX_CALLOUT_FONT_SIZE, sizeForWidth, sizeForHeight)),
  );
}
