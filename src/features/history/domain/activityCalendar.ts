import { sumBy } from '@/shared/utils/collections';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/shared/utils/localDate';

export const CALENDAR_WEEK_COUNT = 16;

export type DailyWork = { localDate: string; workSec: number };

/** The current week's `days` end at today. */
export type ActivityWeek = { startDate: string; days: DailyWork[]; workMinutes: number };

export function getCalendarStart(today: string): string {
  return addDays(getWeekStart(today), -(CALENDAR_WEEK_COUNT - 1) * DAYS_PER_WEEK);
}

/** Arranges `dailyWork` into weeks from Monday, oldest first, ending with the week of `today`. */
export function buildActivityWeeks(dailyWork: readonly DailyWork[], today: string): ActivityWeek[] {
  const workSecByDate = new Map(dailyWork.map(({ localDate, workSec }) => [localDate, workSec]));
  const calendarStart = getCalendarStart(today);

  return Array.from({ length: CALENDAR_WEEK_COUNT }, (_, weekIndex) => {
    const startDate = addDays(calendarStart, weekIndex * DAYS_PER_WEEK);
    const days = Array.from({ length: DAYS_PER_WEEK }, (__, dayIndex) =>
      addDays(startDate, dayIndex),
    )
      .filter((localDate) => localDate <= today)
      .map((localDate) => ({ localDate, workSec: workSecByDate.get(localDate) ?? 0 }));
    return { startDate, days, workMinutes: Math.round(sumBy(days, ({ workSec }) => workSec) / 60) };
  });
}
