import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_600SemiBold } from '@expo-google-fonts/roboto/600SemiBold';
import { Roboto_800ExtraBold } from '@expo-google-fonts/roboto/800ExtraBold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_600SemiBold,
  Roboto_800ExtraBold,
};

export const fonts = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  semiBold: 'Roboto_600SemiBold',
  extraBold: 'Roboto_800ExtraBold',
} satisfies Record<string, keyof typeof fontAssets>;

const tabularDigits: TextStyle = { fontFamily: fonts.extraBold, fontVariant: ['tabular-nums'] };

export const textVariants = {
  display: { ...tabularDigits, fontSize: 34, lineHeight: 40 },
  headline: { ...tabularDigits, fontSize: 26, lineHeight: 32 },
  numeral: { ...tabularDigits, fontSize: 22, lineHeight: 28 },
  screenTitle: { fontFamily: fonts.medium, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

/** The font scale limit for text in fixed-size controls. Other text scales to 200%. */
export const COMPACT_FONT_SCALE = 1.3;
