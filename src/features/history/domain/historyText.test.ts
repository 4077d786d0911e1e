import { createWorkTimeStat, getPeriodLabel } from './historyText';

test.each([
  ['2027-01-11', 'This week'],
  ['2027-01-10', 'Last week'],
  ['2027-01-04', 'Last week'],
  ['2027-01-03', 'January 2027'],
])('on Thursday 2027-01-14, %s is listed under "%s"', (localDate, expectedLabel) => {
  expect(getPeriodLabel(localDate, '2027-01-14')).toBe(expectedLabel);
});

test.each([
  [60, '1', 'minute'],
  [3599, '59', 'minutes'],
  [5400, '1.5', 'hours'],
  [3_600_000, '1,000', 'hours'],
])('%i s of work reads "%s %s"', (workSec, value, label) => {
  expect(createWorkTimeStat(workSec)).toEqual({ value, label });
});
