import { formatClock, formatCount, formatDuration, formatList } from './format';

test.each([
  [0, '0:00'],
  [3599, '59:59'],
  [3605, '1:00:05'],
])('formatClock(%i) is "%s"', (totalSec, expectedText) => {
  expect(formatClock(totalSec)).toBe(expectedText);
});

test.each([
  [59, '59 s'],
  [60, '1 min'],
  [150, '3 min'],
])('formatDuration(%i) is "%s"', (totalSec, expectedText) => {
  expect(formatDuration(totalSec)).toBe(expectedText);
});

test.each([
  [0, '0 rounds'],
  [1, '1 round'],
  [1_234_567, '1,234,567 rounds'],
])('formatCount(%i) is "%s"', (count, expectedText) => {
  expect(formatCount(count, 'round')).toBe(expectedText);
});

test.each([
  [[], ''],
  [['A'], 'A'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formatList(%j) is "%s"', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});
