import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorToken } from '@/theme';

import { AppText } from './AppText';

export type RowProps = {
  title: string;
  titleColor?: ColorToken;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** The layout that every list row shares. It handles no input. */
export function Row({ title, titleColor, subtitle, leading, trailing }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.texts}>
        <AppText variant="title" color={titleColor}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
