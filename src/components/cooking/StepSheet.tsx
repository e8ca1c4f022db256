import type { CookingAction } from '../../domain/cooking';
import { isStepFinished, type TimelineEntry } from '../../domain/schedule';
import { useCookingActions } from '../../hooks/useCookingActions';
import { useSheet } from '../../hooks/useSheet';
import { AppButton } from '../forms';
import { EqualColumns } from '../layout';
import { STATUS_LABELS } from '../meal/mealText';
import { StepIngredients } from '../meal/StepIngredients';
import { StepText } from '../meal/StepText';
import { Sheet } from '../modals';
import { Badge } from '../ui';
import { StepButtons } from './StepButtons';
import { StepDetails } from './StepDetails';
import { TimerSummary } from './TimerSummary';

interface StepSheetProps extends TimelineEntry {
  mealId: string;
  onDone: () => void;
  onClose: () => void;
}

/** One row of the timeline with all of its actions. */
export function StepSheet({
  mealId,
  step,
  dish,
  onDone,
  onClose,
}: StepSheetProps) {
  const sheet = useSheet(onClose);
  const { dispatchAction } = useCookingActions(mealId);
  const isFinished = isStepFinished(step);
  const isInProgress = !isFinished && step.state !== 'pending';
  const applyAction = (action: CookingAction) =>
    sheet.close(() => dispatchAction(action));
  return (
    <Sheet
      controller={sheet}
      title={isInProgress ? `Step ${step.number}` : step.label}
      footer={
        !isFinished && (
          <StepButtons
            mealId={mealId}
            step={step}
            onDone={() => sheet.close(onDone)}
            onStart={sheet.close}
          />
        )
      }>
      {isFinished && <Badge label={STATUS_LABELS[step.state]} />}
      {isInProgress ? (
        <>
          <TimerSummary step={step} dish={dish} />
          <StepText text={step.text} dish={dish} variant="largeBody" />
          <StepIngredients step={step} dish={dish} />
        </>
      ) : (
        <StepDetails
          step={step}
          dish={dish}
          startsAt={step.startedAt ?? step.plannedStart}
        />
      )}
      {!isFinished && (
        <EqualColumns>
          <AppButton
            variant="text"
            label="Skip this step"
            onPress={() => applyAction({ type: 'skipStep', stepId: step.id })}
          />
          <AppButton
            variant="text"
            label="Skip this dish"
            onPress={() =>
              applyAction({ type: 'skipDish', recipeId: dish.recipeId })
            }
          />
        </EqualColumns>
      )}
    </Sheet>
  );
}
