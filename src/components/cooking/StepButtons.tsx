import { isAlarmArmed } from '../../domain/cooking';
import type { ScheduledStep } from '../../domain/schedule';
import { useCookingActions } from '../../hooks/useCookingActions';
import { useStepStatus } from '../../hooks/useTime';
import { AppButton } from '../forms';
import { EqualColumns } from '../layout';
import { getTimerLabel } from './timerText';

interface StepButtonsProps {
  mealId: string;
  /** Unfinished. */
  step: ScheduledStep;
  /** Opens the check-the-food sheet. */
  onDone: () => void;
  onStart?: () => void;
}

/** Start, Pause, +1 min and Done, as the step's status allows. */
export function StepButtons({
  mealId,
  step,
  onDone,
  onStart,
}: StepButtonsProps) {
  const { dispatchAction, addMinute } = useCookingActions(mealId);
  const status = useStepStatus(step);
  const stepId = step.id;
  const isPending = step.state === 'pending';
  const isRinging = status === 'awaitingCheck' && isAlarmArmed(step);
  const getLabels = (label: string) => ({
    label,
    accessibilityLabel: `${label}, ${getTimerLabel(step)}`,
  });

  function startStep() {
    dispatchAction({ type: 'startStep', stepId });
    onStart?.();
  }

  return (
    <EqualColumns>
      {isPending && (
        <AppButton {...getLabels('Start')} icon="play" onPress={startStep} />
      )}
      {status === 'paused' && (
        <AppButton {...getLabels('Resume')} onPress={startStep} />
      )}
      {status === 'running' && step.endsAt !== null && (
        <AppButton
          {...getLabels('Pause')}
          variant="neutral"
          icon="pause"
          onPress={() => dispatchAction({ type: 'pauseStep', stepId })}
        />
      )}
      {isRinging && (
        <AppButton
          {...getLabels('Stop')}
          variant="outline"
          icon="bell-off-outline"
          onPress={() => dispatchAction({ type: 'dismissAlarm', stepId })}
        />
      )}
      {!isPending && (
        <AppButton
          {...getLabels('+1 min')}
          variant={status === 'awaitingCheck' ? 'outline' : 'neutral'}
          onPress={() => addMinute(stepId)}
        />
      )}
      <AppButton
        {...getLabels('Done')}
        variant={status === 'awaitingCheck' ? 'primary' : 'outline'}
        icon="check"
        onPress={onDone}
      />
    </EqualColumns>
  );
}
