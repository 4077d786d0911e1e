import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, cornerRadii, createThemedStyles } from '@/theme';

import { AppText } from './AppText';

export function NumberBadge({ value }: { value: number }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <AppText variant="label" color="primaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.primaryTint,
  },
}));
