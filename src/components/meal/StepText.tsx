import { segmentStepText } from '../../domain/amount';
import { getScaleFactor, type Dish } from '../../domain/schedule';
import { HighlightedText, type AppTextProps } from '../ui';

interface StepTextProps
  extends Pick<AppTextProps, 'variant' | 'numberOfLines'> {
  text: string;
  dish: Dish;
}

/** A direction with its amounts scaled to the dish's servings. */
export function StepText({ text, dish, ...textProps }: StepTextProps) {
  const factor = getScaleFactor(dish);
  return (
    <HighlightedText
      {...textProps}
      segments={segmentStepText(text, dish.ingredientTexts, factor)}
      isScaled={factor !== 1}
    />
  );
}
