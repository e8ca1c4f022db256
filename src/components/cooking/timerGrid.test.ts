import { computeTimerGrid } from './timerGrid';

const WINDOWS = [
  [320, 440],
  [390, 700],
  [800, 280],
  [1080, 700],
];

describe.each(WINDOWS)('in a %i × %i window', (width, height) => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    '%i timers fit without scrolling',
    count => {
      const { cellWidth, cellHeight } = computeTimerGrid(
        width,
        height,
        count,
        5,
      );
      const capacity =
        Math.floor(width / cellWidth) * Math.floor(height / cellHeight);
      expect(capacity).toBeGreaterThanOrEqual(count);
    },
  );
});

test('two timers are side by side in landscape', () => {
  expect(computeTimerGrid(800, 280, 2, 5).cellWidth).toBe(400);
});

test('two timers are stacked in portrait', () => {
  expect(computeTimerGrid(390, 700, 2, 5).cellWidth).toBe(390);
});
