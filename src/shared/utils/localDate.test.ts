import { setTimeZone } from '@tests/support/timeZone';

import { addDays, getWeekStart, toLocalDate } from './localDate';

test.each([
  ['Pacific/Auckland', '2027-01-15'],
  ['Pacific/Honolulu', '2027-01-14'],
])('in %s, noon UTC on 2027-01-14 is on %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);

  expect(toLocalDate(new Date('2027-01-14T12:00:00Z'))).toBe(expectedDate);
});

describe.each(['America/New_York', 'Pacific/Auckland'])('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  test.each([
    ['2027-03-14', '2027-03-15'],
    ['2027-11-07', '2027-11-08'],
    ['2027-04-04', '2027-04-05'],
  ])('the date after %s is %s', (localDate, expectedDate) => {
    expect(addDays(localDate, 1)).toBe(expectedDate);
  });

  test.each(['2027-01-11', '2027-01-17'])('the week of %s starts on Monday 11', (localDate) => {
    expect(getWeekStart(localDate)).toBe('2027-01-11');
  });
});
