import { memo } from 'react';

import type { TimelineEntry } from '../../domain/schedule';
import { useStepStatus } from '../../hooks/useTime';
import { StepIngredients } from '../meal/StepIngredients';
import { StepText } from '../meal/StepText';
import { Card } from '../ui';
import { StepButtons } from './StepButtons';
import { TimerSummary } from './TimerSummary';

interface RunningCardProps extends TimelineEntry {
  mealId: string;
  onDone: (stepId: string) => void;
}

/** An active step keeps its text and ingredients in view. A hands-off step takes less room. */
export const RunningCard = memo(function RunningCardView({
  mealId,
  step,
  dish,
  onDone,
}: RunningCardProps) {
  const hasExpired = useStepStatus(step) === 'awaitingCheck';
  const isActive = step.kind === 'active';
  return (
    <Card tone={hasExpired ? 'primary' : 'outlined'}>
      <TimerSummary step={step} dish={dish} />
      <StepText
        text={step.text}
        dish={dish}
        variant={isActive ? 'body' : 'detail'}
      />
      {isActive && <StepIngredients step={step} dish={dish} />}
      <StepButtons mealId={mealId} step={step} onDone={() => onDone(step.id)} />
    </Card>
  );
});
