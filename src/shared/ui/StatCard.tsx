import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

type StatCardProps = { stats: readonly { value: string; label: string }[] };

export function StatCard({ stats }: StatCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {stats.map(({ value, label }, statIndex) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.stat, statIndex > 0 && styles.divider]}
        >
          <AppText
            variant="headline"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {value}
          </AppText>
          <AppText variant="footnote" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', paddingHorizontal: spacing.xs },
  stat: { flex: 1, alignItems: 'center' },
  divider: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
