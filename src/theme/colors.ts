export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F5F5F5',
  /** The selected item on a `fill` track. */
  raised: '#FFFFFF',
  border: '#E5E5E5',
  inputBorder: '#8A8A8A',
  text: '#171717',
  secondaryText: '#525252',
  primary: '#C23B35',
  onPrimary: '#FFFFFF',
  tint: '#FEF2F2',
  /** For graphics only: its contrast is below 4.5 on white. */
  accent: '#F24F48',
  warning: '#92400E',
  warningFill: '#FFF7E6',
  success: '#15803D',
  successFill: '#F0FDF4',
  /** Text and icons over a gradient, a photo or the camera. */
  onImage: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.16)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0A0A0A',
  surface: '#171717',
  fill: '#262626',
  raised: '#0A0A0A',
  border: '#333333',
  inputBorder: '#737373',
  text: '#EDEDED',
  secondaryText: '#A3A3A3',
  primary: '#FF7B75',
  onPrimary: '#171717',
  tint: '#3A1B1A',
  warning: '#FBBF24',
  warningFill: '#33270A',
  success: '#4ADE80',
  successFill: '#0F2A1A',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The card of the next meal. Both stops carry `onImage` text. */
export const MEAL_GRADIENT = ['#D0362F', '#8F2420'] as const;
