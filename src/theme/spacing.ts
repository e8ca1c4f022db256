export const spacing = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export type SpacingName = keyof typeof spacing;

export const radii = {
  control: 8,
  tile: 12,
  card: 16,
  panel: 24,
  round: 999,
} as const;

export const TOUCH_TARGET_SIZE = 48;

/** Wider columns of text are hard to read on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
