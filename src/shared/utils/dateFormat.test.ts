import { setTimeZone } from '@tests/support/timeZone';

import { formatDate, formatRelativeDate } from './dateFormat';

test('a local date keeps its day west of UTC', () => {
  setTimeZone('Pacific/Honolulu');

  expect(formatDate('2027-01-14', 'full')).toBe('14 Jan 2027');
});

test('an instant is shown in the current time zone', () => {
  setTimeZone('Asia/Bangkok');

  expect(formatDate('2027-01-14T11:30:00.000Z', 'time')).toBe('18:30');
});

test.each([
  ['2027-01-14', 'Today'],
  ['2027-01-13', 'Yesterday'],
  ['2027-01-12', '12 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('on 2027-01-14, %s reads "%s"', (localDate, expectedText) => {
  expect(formatRelativeDate(localDate, '2027-01-14')).toBe(expectedText);
});
