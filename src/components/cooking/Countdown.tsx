import { getRemainingSec } from '../../domain/cooking';
import { formatCountdown, formatSeconds } from '../../domain/format';
import type { ScheduledStep } from '../../domain/schedule';
import { useTickingTime } from '../../hooks/useTime';
import { AppText, type AppTextProps } from '../ui';

interface CountdownProps extends AppTextProps {
  step: ScheduledStep;
}

/** The remaining time of the step's timer; nothing for a step without one. */
export function Countdown({ step, ...textProps }: CountdownProps) {
  const remainingSec = getRemainingSec(step, useTickingTime());
  if (remainingSec === null) {
    return null;
  }
  return (
    <AppText
      accessibilityLabel={`${formatSeconds(remainingSec)} left`}
      role="timer"
      weight="bold"
      isTabular
      {...textProps}>
      {formatCountdown(remainingSec)}
    </AppText>
  );
}
