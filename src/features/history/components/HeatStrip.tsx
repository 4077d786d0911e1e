import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';

import { formatDate } from '@/shared/utils/dateFormat';
import { formatCount } from '@/shared/utils/format';
import { DAYS_PER_WEEK } from '@/shared/utils/localDate';
import { fonts, useThemeColors } from '@/theme';

import { CALENDAR_WEEK_COUNT, type ActivityWeek } from '../domain/activityCalendar';

const CELL = { width: 17, height: 12, gap: 3 };
const LABEL_HEIGHT = 20;
const WIDTH = CALENDAR_WEEK_COUNT * (CELL.width + CELL.gap) - CELL.gap;
const HEIGHT = LABEL_HEIGHT + DAYS_PER_WEEK * (CELL.height + CELL.gap) - CELL.gap;

function getCellOpacity(workSec: number): number {
  if (workSec === 0 || workSec >= 20 * 60) return 1;
  return workSec >= 10 * 60 ? 0.68 : 0.4;
}

function isFirstWeekOfMonth({ startDate }: ActivityWeek): boolean {
  return Number(startDate.slice(-2)) <= DAYS_PER_WEEK;
}

/** One column a week and one cell a day, darker for more work. */
export function HeatStrip({ weeks }: { weeks: readonly ActivityWeek[] }): ReactElement {
  const colors = useThemeColors();
  const activeDayCount = weeks
    .flatMap(({ days }) => days)
    .filter(({ workSec }) => workSec > 0).length;

  return (
    <View
      accessible
      role="img"
      aria-label={`You trained on ${formatCount(activeDayCount, 'day')} in the last ${weeks.length} weeks`}
      style={styles.chart}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {weeks.flatMap((week, weekIndex) => {
          const x = weekIndex * (CELL.width + CELL.gap);
          const isLastWeek = weekIndex === weeks.length - 1;
          return [
            isFirstWeekOfMonth(week) && (
              <SvgText
                key={`month-${week.startDate}`}
                x={isLastWeek ? WIDTH : x}
                y={12}
                textAnchor={isLastWeek ? 'end' : 'start'}
                fontFamily={fonts.regular}
                fontSize={13}
                fill={colors.textSecondary}
              >
                {formatDate(week.startDate, 'month')}
              </SvgText>
            ),
            ...week.days.map(({ localDate, workSec }, dayIndex) => (
              <Rect
                key={localDate}
                x={x}
                y={LABEL_HEIGHT + dayIndex * (CELL.height + CELL.gap)}
                width={CELL.width}
                height={CELL.height}
                rx={3}
                fill={workSec > 0 ? colors.primary : colors.controlFill}
                fillOpacity={getCellOpacity(workSec)}
              />
            )),
          ];
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { aspectRatio: WIDTH / HEIGHT } });
