import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { toDayNumber } from './localDate';

const DATE_PATTERNS = {
  time: 'HH:mm',
  weekday: 'EEEE',
  weekdayInitial: 'EEEEE',
  month: 'MMM',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEE d MMM',
  monthYear: 'MMMM yyyy',
  full: 'd MMM yyyy',
};

/** Formats a local date, or an ISO instant in the current time zone. */
export function formatDate(isoValue: string, pattern: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(isoValue), DATE_PATTERNS[pattern]);
}

export function formatRelativeDate(localDate: string, today: string): string {
  const daysAgo = toDayNumber(today) - toDayNumber(localDate);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return formatDate(localDate, localDate.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full');
}
