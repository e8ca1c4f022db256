import type { ColorName } from '../../theme';

export type Tone = 'neutral' | 'primary' | 'warning' | 'success';

export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'secondaryText', background: 'fill' },
  primary: { foreground: 'primary', background: 'tint' },
  warning: { foreground: 'warning', background: 'warningFill' },
  success: { foreground: 'success', background: 'successFill' },
};
