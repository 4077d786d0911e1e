import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon, AppText, Card, StatCard } from '@/shared/ui';
import { formatCount } from '@/shared/utils/format';
import { spacing } from '@/theme';

import { createCountStat, createWorkTimeStat } from '../domain/historyText';
import { computeBestStreakLength, computeStreakLength } from '../domain/streak';
import { useActivityWeeks, useHistoryTotals, useTrainingDates } from '../queries/historyQueries';
import { HeatStrip } from './HeatStrip';
import { WeeklyMinutesChart } from './WeeklyMinutesChart';

export function HistoryOverview({ today }: { today: string }): ReactElement {
  const totals = useHistoryTotals();
  const trainingDates = useTrainingDates();
  const weeks = useActivityWeeks(today);
  return (
    <View style={styles.stack}>
      <StatCard
        stats={[
          createCountStat(totals.sessionCount, 'session'),
          createCountStat(totals.roundCount, 'round'),
          createWorkTimeStat(totals.workSec),
        ]}
      />
      <Card style={styles.stack}>
        <HeatStrip weeks={weeks} />
        <View style={styles.streaks}>
          <AppIcon icon={Flame} size={16} color="primaryText" isFilled />
          <AppText
            variant="label"
            style={styles.currentStreak}
          >{`${computeStreakLength(trainingDates, today)} day streak`}</AppText>
          <AppText
            variant="footnote"
            color="textSecondary"
          >{`Best: ${formatCount(computeBestStreakLength(trainingDates, today), 'day')}`}</AppText>
        </View>
      </Card>
      <WeeklyMinutesChart weeks={weeks} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  streaks: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  currentStreak: { flex: 1 },
});
