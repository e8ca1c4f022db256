import { getNextSteps, getStepsInDisplayOrder } from '../../domain/cooking';
import { formatMinutes } from '../../domain/format';
import type { Meal } from '../../domain/schedule';
import { MINUTE_MS } from '../../domain/time';
import { useStatusTime } from '../../hooks/useTime';
import { Column, Row, SectionTitle } from '../layout';
import { AppText } from '../ui';
import { NextStepCard } from './NextStepCard';
import { RunningCard } from './RunningCard';

interface CurrentStepsProps {
  meal: Meal;
  onDone: (stepId: string) => void;
}

/** Running and Next. */
export function CurrentSteps({ meal, onDone }: CurrentStepsProps) {
  const now = useStatusTime();
  // The cards keep their order, so a second tap on Pause or +1 min cannot land on another timer.
  const runningSteps = getStepsInDisplayOrder(meal);
  const nextSteps = getNextSteps(meal, now);
  const waitMin = Math.ceil(
    ((nextSteps[0]?.startsAt ?? now) - now) / MINUTE_MS,
  );
  return (
    <>
      {runningSteps.length > 0 && (
        <Column>
          <SectionTitle title="Running" />
          {runningSteps.map(({ step, dish }) => (
            <RunningCard
              key={step.id}
              mealId={meal.id}
              step={step}
              dish={dish}
              onDone={onDone}
            />
          ))}
        </Column>
      )}
      {nextSteps.length > 0 && (
        <Column>
          <Row align="baseline" wraps>
            <SectionTitle title="Next" />
            <AppText
              variant="detail"
              weight={waitMin > 0 ? 'regular' : 'semibold'}
              color={waitMin > 0 ? 'secondaryText' : 'primary'}>
              {waitMin > 0 ? `in ${formatMinutes(waitMin)}` : 'now'}
            </AppText>
          </Row>
          {nextSteps.map(nextStep => (
            <NextStepCard
              key={nextStep.step.id}
              {...nextStep}
              mealId={meal.id}
              onDone={onDone}
            />
          ))}
        </Column>
      )}
    </>
  );
}
