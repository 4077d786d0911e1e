import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, AppText } from '@/shared/ui';
import { spacing } from '@/theme';

const BENEFITS = [
  '17 more fighting styles',
  'All ten levels and the full library',
  'Follow-ups, calisthenics, schedules',
  'Your own styles, combos and names',
];

export function ProBenefits(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <AppIcon icon={CircleCheck} size={20} color="primaryText" />
          <AppText variant="detail" style={styles.text}>
            {benefit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
