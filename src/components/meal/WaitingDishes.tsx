import type { WaitingDish } from '../../domain/cooking';
import { formatMinutes } from '../../domain/format';
import { Row } from '../layout';
import { AppText, Card, Icon } from '../ui';
import { DishText } from './DishText';

interface WaitingDishesProps {
  waitingDishes: WaitingDish[];
}

function describeWait({ waitMin, beforeServingMin }: WaitingDish): string {
  const length = formatMinutes(waitMin);
  if (beforeServingMin === 0) {
    return `${length} between steps`;
  }
  return beforeServingMin === waitMin
    ? `${length} before serving`
    : `${length} in all`;
}

export function WaitingDishes({ waitingDishes }: WaitingDishesProps) {
  if (waitingDishes.length === 0) {
    return null;
  }
  return (
    <Card tone="filled">
      <Row gap="xs">
        <Icon name="timer-sand" size={18} color="secondaryText" />
        <AppText variant="detail" weight="semibold">
          {waitingDishes.length === 1
            ? 'One dish will wait'
            : `${waitingDishes.length} dishes will wait`}
        </AppText>
      </Row>
      {waitingDishes.map(waitingDish => (
        <Row key={waitingDish.dish.recipeId} accessible gap="xs" isSpread wraps>
          <DishText color={waitingDish.dish.color}>
            {waitingDish.dish.title}
          </DishText>
          <AppText variant="detail" color="secondaryText">
            {describeWait(waitingDish)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
