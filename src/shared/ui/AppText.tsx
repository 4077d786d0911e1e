import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { textVariants, useThemeColors, type ColorToken, type TextVariant } from '@/theme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        textVariants[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
