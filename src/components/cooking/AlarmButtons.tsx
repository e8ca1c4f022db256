import type { MealEntry } from '../../domain/cooking';
import { useCookingActions } from '../../hooks/useCookingActions';
import { AppButton } from '../forms';
import { EqualColumns } from '../layout';
import { getTimerLabel } from './timerText';

/** The two answers to a ringing timer. Stop leaves the step awaiting its check. */
export function AlarmButtons({ meal, step }: Pick<MealEntry, 'meal' | 'step'>) {
  const { dispatchAction, addMinute } = useCookingActions(meal.id);
  const label = getTimerLabel(step);
  return (
    <EqualColumns>
      <AppButton
        variant="outline"
        label="+1 min"
        accessibilityLabel={`+1 min, ${label}`}
        onPress={() => addMinute(step.id)}
      />
      <AppButton
        icon="bell-off-outline"
        label="Stop"
        accessibilityLabel={`Stop, ${label}`}
        onPress={() =>
          dispatchAction({ type: 'dismissAlarm', stepId: step.id })
        }
      />
    </EqualColumns>
  );
}
