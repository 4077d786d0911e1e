import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { computeStreakLength, useTrainingDates } from '@/features/history';
import { AppIcon, AppText } from '@/shared/ui';
import { formatDate } from '@/shared/utils/dateFormat';
import { formatList } from '@/shared/utils/format';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/shared/utils/localDate';
import { cornerRadii, createThemedStyles, spacing } from '@/theme';

// The streak and seven days share one line, down to a 320 pt screen.
const MAX_FONT_SCALE = 1.15;

export function StreakHeader({ today }: { today: string }): ReactElement {
  const styles = useStyles();
  const trainingDates = useTrainingDates();
  const streakLength = computeStreakLength(trainingDates, today);
  const weekDates = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
    addDays(getWeekStart(today), dayIndex),
  );
  const trainedDates = weekDates.filter((date) => date <= today && trainingDates.includes(date));
  const trainedWeekdays = formatList(trainedDates.map((date) => formatDate(date, 'weekday')));

  return (
    <View style={styles.header}>
      <View accessible role="img" aria-label={`${streakLength} day streak`} style={styles.streak}>
        <AppIcon
          icon={Flame}
          size={32}
          color={streakLength > 0 ? 'highlight' : 'onPrimary'}
          isFilled={streakLength > 0}
        />
        <View>
          <AppText variant="headline" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {streakLength}
          </AppText>
          <AppText variant="footnote" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            day streak
          </AppText>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={
          trainedWeekdays
            ? `This week you trained on ${trainedWeekdays}`
            : 'No training yet this week'
        }
        style={styles.week}
      >
        {weekDates.map((date) => (
          <View key={date} style={styles.day}>
            <View
              style={[
                styles.dot,
                date === today && styles.todayDot,
                trainedDates.includes(date) && styles.trainedDot,
              ]}
            >
              {trainedDates.includes(date) && <AppIcon icon={Check} size={15} color="header" />}
            </View>
            <AppText variant="footnote" color="onPrimary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatDate(date, 'weekdayInitial')}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  week: { flex: 1, maxWidth: 220, flexDirection: 'row', gap: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  dot: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadii.pill,
    backgroundColor: colors.headerFill,
  },
  todayDot: { borderWidth: 2, borderColor: colors.onPrimary, backgroundColor: 'transparent' },
  trainedDot: { borderWidth: 0, backgroundColor: colors.onPrimary },
}));
