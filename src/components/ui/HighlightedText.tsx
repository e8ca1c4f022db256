import type { TextSegment } from '../../domain/amount';
import { createStylesHook } from '../../theme';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  segments: readonly TextSegment[];
  /** Amounts are colored when they differ from the recipe's, and otherwise only bold. */
  isScaled?: boolean;
}

const joinNumberToUnit = (text: string) => text.replace(/(\d) /g, '$1\u00A0');

/** Recipe text with its amounts and times emphasized. */
export function HighlightedText({
  segments,
  isScaled,
  ...textProps
}: HighlightedTextProps) {
  const styles = useStyles();
  return (
    <AppText {...textProps}>
      {segments.map(({ kind, text }, index) =>
        kind === 'plain' ? (
          text
        ) : (
          <AppText
            key={index}
            variant="inherit"
            weight="semibold"
            color={kind === 'duration' || isScaled ? 'primary' : undefined}
            style={kind === 'duration' && styles.duration}>
            {kind === 'duration' ? joinNumberToUnit(text) : text}
          </AppText>
        ),
      )}
    </AppText>
  );
}

const useStyles = createStylesHook(colors => ({
  duration: { backgroundColor: colors.tint },
}));
