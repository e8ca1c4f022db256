import type { Meal } from '../../domain/schedule';
import { Column, Row } from '../layout';
import { AppText, Card, Icon, StepNumber } from '../ui';
import { DishText } from './DishText';
import { StepText } from './StepText';

interface AdvancePrepListProps {
  meal: Meal;
}

export function AdvancePrepList({ meal }: AdvancePrepListProps) {
  const entries = meal.dishes.flatMap(dish =>
    dish.advancePrepSteps.map(step => ({ dish, step })),
  );
  if (entries.length === 0) {
    return null;
  }
  return (
    <Card tone="filled">
      <Row>
        <Icon name="weather-night" size={20} color="secondaryText" />
        <AppText role="heading" weight="semibold">
          Do ahead
        </AppText>
      </Row>
      {entries.map(({ dish, step }) => (
        <Row
          key={`${dish.recipeId}:${step.number}`}
          accessible
          align="flex-start">
          <StepNumber number={step.number} color={dish.color} />
          <Column gap="none" fills>
            <DishText variant="caption" color={dish.color}>
              {dish.title}
            </DishText>
            <StepText text={step.text} dish={dish} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
