import { buildActivityWeeks } from './activityCalendar';

const THURSDAY = '2027-01-14';

test('the calendar has 16 weeks and starts on a Monday', () => {
  const weeks = buildActivityWeeks([], THURSDAY);

  expect(weeks).toHaveLength(16);
  expect(weeks[0].startDate).toBe('2026-09-28');
});

test('the current week ends at today', () => {
  const [currentWeek] = buildActivityWeeks([], THURSDAY).slice(-1);

  expect(currentWeek.days.map(({ localDate }) => localDate)).toEqual([
    '2027-01-11',
    '2027-01-12',
    '2027-01-13',
    '2027-01-14',
  ]);
});

test('a Sunday and the next Monday count towards different weeks', () => {
  const dailyWork = [
    { localDate: '2027-01-10', workSec: 600 },
    { localDate: '2027-01-11', workSec: 120 },
    { localDate: '2027-01-12', workSec: 180 },
  ];

  const lastWeeks = buildActivityWeeks(dailyWork, THURSDAY).slice(-2);

  expect(lastWeeks.map(({ workMinutes }) => workMinutes)).toEqual([10, 5]);
});
