import { fitCalloutFontSize, fitClockFontSize } from './textFit';

test.each([
  ['its width', '2:14', { width: 300, height: 200 }, 148],
  ['its width, with a fourth digit', '10:00', { width: 300, height: 200 }, 115],
  ['its height', '2:14', { width: 300, height: 100 }, 100],
])('the clock is limited by %s', (_, clockText, box, fontSize) => {
  expect(fitClockFontSize(clockText, box)).toBe(fontSize);
});

test.each([
  ['the maximum size', ['Jab'], { width: 300, height: 300 }, 56],
  ['its longest line', ['Jab', 'Rear slashing elbow'], { width: 300, height: 300 }, 28],
  ['its line count', Array(6).fill('Jab'), { width: 300, height: 200 }, 28],
  ['the minimum size before layout', ['Jab'], { width: 0, height: 0 }, 12],
  ['the maximum size when it has no lines', [], { width: 300, height: 300 }, 56],
])('a callout is limited by %s', (_, lines, box, fontSize) => {
  expect(fitCalloutFontSize(lines, box)).toBe(fontSize);
});
