import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { AppText, Card } from '@/shared/ui';
import { formatDate } from '@/shared/utils/dateFormat';
import { formatCount } from '@/shared/utils/format';
import { fonts, spacing, useThemeColors } from '@/theme';

import type { ActivityWeek } from '../domain/activityCalendar';

const BAR_COUNT = 8;
const BAR = { width: 31, gap: 10, minHeight: 3, maxHeight: 62 };
const WIDTH = BAR_COUNT * (BAR.width + BAR.gap) - BAR.gap;
const HEIGHT = BAR.maxHeight + 18;

export function WeeklyMinutesChart({ weeks }: { weeks: readonly ActivityWeek[] }): ReactElement {
  const colors = useThemeColors();
  const shownWeeks = weeks.slice(-BAR_COUNT);
  const maxMinutes = Math.max(1, ...shownWeeks.map(({ workMinutes }) => workMinutes));
  const weekLabels = shownWeeks.map(({ startDate }) => formatDate(startDate, 'dayMonth'));
  const description = shownWeeks
    .map(
      ({ workMinutes }, weekIndex) =>
        `Week of ${weekLabels[weekIndex]}: ${formatCount(workMinutes, 'minute')}`,
    )
    .join('. ');

  return (
    <Card style={styles.card}>
      <AppText variant="title" role="heading">
        Minutes per week
      </AppText>
      <View accessible role="img" aria-label={description} style={styles.chart}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {shownWeeks.map(({ startDate, workMinutes }, weekIndex) => {
            const x = weekIndex * (BAR.width + BAR.gap);
            const barHeight = Math.max(BAR.minHeight, (workMinutes / maxMinutes) * BAR.maxHeight);
            const isCurrentWeek = weekIndex === BAR_COUNT - 1;
            const barColor = isCurrentWeek ? colors.primary : colors.primaryMuted;
            return (
              <G key={startDate}>
                <Rect
                  x={x}
                  y={HEIGHT - barHeight}
                  width={BAR.width}
                  height={barHeight}
                  rx={4}
                  fill={workMinutes > 0 ? barColor : colors.controlFill}
                />
                <SvgText
                  x={x + BAR.width / 2}
                  y={HEIGHT - barHeight - 5}
                  textAnchor="middle"
                  fontFamily={fonts.regular}
                  fontSize={13}
                  fill={isCurrentWeek ? colors.primaryText : colors.textSecondary}
                >
                  {workMinutes}
                </SvgText>
              </G>
            );
          })}
        </Svg>
      </View>
      <View aria-hidden style={styles.axis}>
        <AppText variant="footnote" color="textSecondary">
          {weekLabels[0]}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          This week
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  chart: { aspectRatio: WIDTH / HEIGHT },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
