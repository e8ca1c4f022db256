export interface TimerGrid {
  cellWidth: number;
  cellHeight: number;
  digitSize: number;
  labelSize: number;
}

/** Fractions of the font size, measured from Inter Bold's tabular figures. */
const CHARACTER_WIDTH = 0.6;
const LABEL_SIZE_RATIO = 0.24;
const MIN_LABEL_SIZE = 16;
/** The label, the digits and the bar together, as a multiple of the digit size. */
const CELL_HEIGHT_RATIO = 1.75;
export const CELL_PADDING = 12;

/** Chooses the column count that gives the largest digits. `characterCount` is that of the longest countdown. */
export function computeTimerGrid(
  width: number,
  height: number,
  timerCount: number,
  characterCount: number,
): TimerGrid {
  const candidates = Array.from({ length: timerCount }, (_, index) => {
    const columnCount = index + 1;
    const cellWidth = Math.floor(width / columnCount);
    const cellHeight = Math.floor(height / Math.ceil(timerCount / columnCount));
    const digitSize = Math.floor(
      Math.min(
        (cellWidth - 2 * CELL_PADDING) / (characterCount * CHARACTER_WIDTH),
        (cellHeight - CELL_PADDING) / CELL_HEIGHT_RATIO,
      ),
    );
    const labelSize = Math.max(
      MIN_LABEL_SIZE,
      Math.round(digitSize * LABEL_SIZE_RATIO),
    );
    return { cellWidth, cellHeight, digitSize, labelSize };
  });
  return candidates.reduce((best, candidate) =>
    candidate.digitSize > best.digitSize ? candidate : best,
  );
}
