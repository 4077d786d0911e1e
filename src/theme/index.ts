export { phaseColors, type ColorToken, type PhaseColors } from './colors';
export { cornerRadii, MIN_TOUCH_SIZE, shadows, spacing } from './metrics';
export {
  COMPACT_FONT_SCALE,
  fontAssets,
  fonts,
  textVariants,
  type TextVariant,
} from './typography';
export { createThemedStyles, useThemeColors } from './useThemeColors';
