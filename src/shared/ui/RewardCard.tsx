import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Card } from './Card';

type RewardCardProps = { badge: ReactElement; overline: string; title: string };

/** Something that the user has just earned. */
export function RewardCard({ badge, overline, title }: RewardCardProps): ReactElement {
  return (
    <Card accessible style={styles.card}>
      {badge}
      <View style={styles.texts}>
        <AppText variant="overline" color="primaryText">
          {overline}
        </AppText>
        <AppText variant="title">{title}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
