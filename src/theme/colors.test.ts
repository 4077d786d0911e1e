import { colorsByScheme, phaseColors } from './colors';

function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map((color) => computeLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_PAIRS = [
  ...['canvas', 'surface', 'controlFill', 'controlThumb', 'primaryTint', 'highlightTint'].flatMap(
    (background) => ['text', 'textSecondary', 'primaryText'].map((text) => [text, background]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'header'],
  ['onPrimary', 'toast'],
  ['highlight', 'header'],
  ['highlight', 'toast'],
  ['onHighlight', 'highlight'],
];

test.each(['light', 'dark'])(
  'every text colour of the %s scheme has a contrast of 4.5',
  (scheme) => {
    const colors = colorsByScheme[scheme];
    expect(
      TEXT_PAIRS.filter(
        ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
      ),
    ).toEqual([]);
  },
);

test.each(Object.entries(phaseColors))(
  'the %s phase has a contrast of 4.5',
  (_phase, { foreground, background }) => {
    expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(4.5);
  },
);
