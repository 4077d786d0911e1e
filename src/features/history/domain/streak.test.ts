import { computeBestStreakLength, computeStreakLength } from './streak';

const THREE_DAYS = ['2027-01-12', '2027-01-13', '2027-01-14'];

describe('computeStreakLength', () => {
  test.each([
    ['is 0 with no training', [], '2027-01-14', 0],
    ['counts back from today', THREE_DAYS, '2027-01-14', 3],
    ['counts back from yesterday until today has a session', THREE_DAYS, '2027-01-15', 3],
    ['is 0 after a missed day', THREE_DAYS, '2027-01-16', 0],
    ['stops at a skipped date', ['2027-01-10', ...THREE_DAYS], '2027-01-14', 3],
    ['ignores dates after today', THREE_DAYS, '2027-01-13', 2],
    ['continues into a new year', ['2026-12-31', '2027-01-01'], '2027-01-01', 2],
    ['needs the leap day', ['2028-02-28', '2028-03-01'], '2028-03-01', 1],
  ])('%s', (_title, trainingDates, today, expectedLength) => {
    expect(computeStreakLength(trainingDates, today)).toBe(expectedLength);
  });
});

describe('computeBestStreakLength', () => {
  test.each([
    ['is 0 with no training', [], '2027-01-14', 0],
    ['keeps an earlier, longer run', [...THREE_DAYS, '2027-01-20'], '2027-01-20', 3],
    ['includes the current run', ['2027-01-01', ...THREE_DAYS], '2027-01-14', 3],
    ['ignores dates after today', THREE_DAYS, '2027-01-13', 2],
  ])('%s', (_title, trainingDates, today, expectedLength) => {
    expect(computeBestStreakLength(trainingDates, today)).toBe(expectedLength);
  });
});
