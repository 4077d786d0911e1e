import { lightFormat } from 'date-fns/lightFormat';

// A local date is a `YYYY-MM-DD` string. Arithmetic on it uses UTC day numbers, so neither the
// time zone nor a daylight saving change affects a result.

export const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

export function toLocalDate(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Days since 1970-01-01. */
export function toDayNumber(localDate: string): number {
  return Date.parse(localDate) / MS_PER_DAY;
}

export function addDays(localDate: string, dayCount: number): string {
  return new Date(Date.parse(localDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** 0 for Monday, 6 for Sunday. */
function getWeekdayIndex(localDate: string): number {
  return (new Date(localDate).getUTCDay() + 6) % DAYS_PER_WEEK;
}

export function getWeekStart(localDate: string): string {
  return addDays(localDate, -getWeekdayIndex(localDate));
}
