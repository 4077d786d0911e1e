import { useColorScheme } from 'react-native';

import { FIGURE_COLORS, type FigureColors } from '@/theme/figureColors';

/** `surface` follows the system colour scheme. `header` is for the red header in either scheme. */
export type FigureTone = 'surface' | 'header';

export function useFigureColors(tone: FigureTone): FigureColors {
  const colorScheme = useColorScheme();
  if (tone === 'header') return FIGURE_COLORS.header;
  return colorScheme === 'dark' ? FIGURE_COLORS.dark : FIGURE_COLORS.light;
}
