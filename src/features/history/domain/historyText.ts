import { formatDate } from '@/shared/utils/dateFormat';
import { formatInteger, pluralize } from '@/shared/utils/format';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '@/shared/utils/localDate';

/** The heading under which the session list shows `localDate`. */
export function getPeriodLabel(localDate: string, today: string): string {
  const thisWeekStart = getWeekStart(today);
  const weekStart = getWeekStart(localDate);
  if (weekStart === thisWeekStart) return 'This week';
  if (weekStart === addDays(thisWeekStart, -DAYS_PER_WEEK)) return 'Last week';
  return formatDate(localDate, 'monthYear');
}

export function createCountStat(count: number, noun: string): { value: string; label: string } {
  return { value: formatInteger(count), label: pluralize(count, noun) };
}

/** Minutes below one hour, tenths of an hour below 100, then whole hours. */
export function createWorkTimeStat(workSec: number): { value: string; label: string } {
  const hours = workSec / 3600;
  if (hours < 1) return createCountStat(Math.floor(workSec / 60), 'minute');
  return hours < 100
    ? { value: (Math.floor(hours * 10) / 10).toFixed(1), label: 'hours' }
    : createCountStat(Math.floor(hours), 'hour');
}

export const DELETE_SESSION_MESSAGE =
  'Your totals and streak will be recalculated. Achievements and completed levels stay.';
