import type { ReactElement } from 'react';
import { View } from 'react-native';

import { cornerRadii, createThemedStyles } from '@/theme';

import { AppText } from './AppText';

export function NumberBadge({ value }: { value: number }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <AppText variant="label" color="primaryText" allowFontScaling={false}>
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
