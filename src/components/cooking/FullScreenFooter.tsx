import { getNextSteps } from '../../domain/cooking';
import { formatList } from '../../domain/format';
import type { Meal } from '../../domain/schedule';
import { useCookingActions } from '../../hooks/useCookingActions';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useStatusTime } from '../../hooks/useTime';
import { useRingingSteps } from '../../hooks/useTimers';
import { AppButton } from '../forms';
import { AppText, Touchable } from '../ui';
import { getTimerLabel } from './timerText';

interface FullScreenFooterProps {
  meal: Meal;
  onPressStep: (stepId: string) => void;
}

/** Stop while any timer rings, and otherwise the next step. */
export function FullScreenFooter({ meal, onPressStep }: FullScreenFooterProps) {
  const now = useStatusTime();
  const { formatTimeWithDay } = useDateFormats();
  const { dispatchAction } = useCookingActions(meal.id);
  const ringingSteps = useRingingSteps()
    .filter(entry => entry.meal.id === meal.id)
    .map(({ step }) => step);
  const [next] = getNextSteps(meal, now);

  if (ringingSteps.length > 0) {
    return (
      <AppButton
        icon="bell-off-outline"
        label="Stop"
        accessibilityLabel={`Stop, ${formatList(
          ringingSteps.map(getTimerLabel),
        )}`}
        onPress={() =>
          ringingSteps.forEach(({ id }) =>
            dispatchAction({ type: 'dismissAlarm', stepId: id }),
          )
        }
      />
    );
  }
  if (!next) {
    return (
      <AppText
        variant="largeBody"
        color="secondaryText"
        maxFontSizeMultiplier={1.4}>
        Nothing left to start
      </AppText>
    );
  }
  const prefix =
    next.startsAt > now
      ? `Next at ${formatTimeWithDay(next.startsAt, now)}`
      : 'Start now';
  return (
    <Touchable
      accessibilityLabel={`${prefix}, ${next.step.label}`}
      hitSlop={12}
      onPress={() => onPressStep(next.step.id)}>
      <AppText
        variant="largeBody"
        color={next.startsAt > now ? 'secondaryText' : 'primary'}
        maxFontSizeMultiplier={1.4}>
        {prefix} ·{' '}
        <AppText variant="inherit" weight="semibold" color="text">
          {next.step.label}
        </AppText>
      </AppText>
    </Touchable>
  );
}
