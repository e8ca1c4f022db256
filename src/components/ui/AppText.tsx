import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text,
  type TextProps,
} from 'react-native';

import {
  FONT_FAMILIES,
  typography,
  useTheme,
  type ColorName,
  type FontWeightName,
  type TextVariant,
} from '../../theme';

export interface AppTextProps extends TextProps {
  /** `inherit` is for a span inside another AppText. */
  variant?: TextVariant | 'inherit';
  weight?: FontWeightName;
  color?: ColorName;
  /** Uses tabular figures, so that times align and countdowns do not jitter. */
  isTabular?: boolean;
  isCentered?: boolean;
  /** Takes the remaining width of a row and wraps within it. */
  fills?: boolean;
}

// Titles are already large; scaling them fully would split words on a small phone.
const MAX_FONT_SCALES: Partial<Record<TextVariant | 'inherit', number>> = {
  display: 1.2,
  largeTitle: 1.3,
  title: 1.5,
};

export function AppText({
  variant = 'body',
  weight,
  color = variant === 'inherit' ? undefined : 'text',
  isTabular,
  isCentered,
  fills,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  // Android applies `maxFontSizeMultiplier` to `fontSize` but not to `lineHeight`.
  const usesFontLineHeight =
    Platform.OS === 'android' &&
    PixelRatio.getFontScale() > (maxFontSizeMultiplier ?? Infinity);
  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[
        styles.base,
        variant !== 'inherit' && styles[variant],
        usesFontLineHeight && { lineHeight: undefined },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        color && { color: colors[color] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        fills && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
