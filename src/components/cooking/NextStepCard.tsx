import { memo } from 'react';

import type { NextStep } from '../../domain/cooking';
import { Card } from '../ui';
import { StepButtons } from './StepButtons';
import { StepDetails } from './StepDetails';

interface NextStepCardProps extends NextStep {
  mealId: string;
  onDone: (stepId: string) => void;
}

export const NextStepCard = memo(function NextStepCardView({
  mealId,
  onDone,
  ...nextStep
}: NextStepCardProps) {
  const { step } = nextStep;
  return (
    <Card tone="filled">
      <StepDetails {...nextStep} />
      <StepButtons mealId={mealId} step={step} onDone={() => onDone(step.id)} />
    </Card>
  );
});
