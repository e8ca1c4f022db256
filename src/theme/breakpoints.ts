const TWO_PANE_MIN_WIDTH = 700;
const TWO_PANE_MIN_HEIGHT = 480;
const MIN_ROW_WIDTH_AT_DEFAULT_TEXT = 290;
const MAX_ROW_FONT_SCALE = 1.5;

/** A phone in landscape is wide enough for two panes but too short. */
export function hasRoomForTwoPanes(width: number, height: number): boolean {
  return width >= TWO_PANE_MIN_WIDTH && height >= TWO_PANE_MIN_HEIGHT;
}

/** True when controls that normally share a row must be stacked. */
export function requiresStacking(width: number, fontScale: number): boolean {
  return (
    fontScale > MAX_ROW_FONT_SCALE ||
    width / fontScale < MIN_ROW_WIDTH_AT_DEFAULT_TEXT
  );
}
