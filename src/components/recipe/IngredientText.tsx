import { joinSegments, segmentIngredientText } from '../../domain/amount';
import { Column } from '../layout';
import { Badge, HighlightedText, type AppTextProps } from '../ui';

interface IngredientTextProps
  extends Pick<AppTextProps, 'variant' | 'color' | 'style'> {
  text: string;
  factor: number;
}

const UNSCALED_LABEL = 'not scaled';

/** What IngredientText displays, for the label of a control that contains it. */
export function describeIngredient(text: string, factor: number): string {
  const { segments, isUnscaled } = segmentIngredientText(text, factor);
  return joinSegments(segments) + (isUnscaled ? `, ${UNSCALED_LABEL}` : '');
}

/** A scaled ingredient line that fills the rest of its row. */
export function IngredientText({
  text,
  factor,
  ...textProps
}: IngredientTextProps) {
  const { segments, isUnscaled } = segmentIngredientText(text, factor);
  return (
    <Column gap="xs" fills>
      <HighlightedText
        {...textProps}
        segments={segments}
        isScaled={factor !== 1}
      />
      {isUnscaled && <Badge label={UNSCALED_LABEL} tone="warning" />}
    </Column>
  );
}
