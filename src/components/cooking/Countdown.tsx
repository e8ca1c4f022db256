import { getRemainingSec } from '../../domain/cooking';
import { formatCountdown, formatMinutes } from '../../domain/format';
import type { ScheduledStep } from '../../domain/schedule';
import { useTickingTime } from '../../hooks/useTime';
import { AppText, type AppTextProps } from '../ui';

interface CountdownProps extends AppTextProps {
  step: ScheduledStep;
}

/** The remaining time of the step's timer, if any. Its label is in minutes, so a screen reader stays quiet between them. */
export function Countdown({ step, ...textProps }: CountdownProps) {
  const remainingSec = getRemainingSec(step, useTickingTime());
  if (remainingSec === null) {
    return null;
  }
  return (
    <AppText
      accessibilityLabel={`${formatMinutes(Math.ceil(remainingSec / 60))} left`}
      role="timer"
      weight="bold"
      isTabular
      {...textProps}>
      {formatCountdown(remainingSec)}
    </AppText>
  );
}
