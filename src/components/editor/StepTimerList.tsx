import { formatSeconds } from '../../domain/format';
import type { Step } from '../../domain/recipe/types';
import { Column, Row } from '../layout';
import { AppText } from '../ui';

interface StepTimerListProps {
  step: Step;
}

/** The parts of a step that has several: its named timers, or a preheat and its other work. */
export function StepTimerList({ step }: StepTimerListProps) {
  const parts = step.additionalTask
    ? [step, step.additionalTask].map(({ label, durationMin }) => ({
        label,
        durationSec: 60 * (durationMin ?? 0),
      }))
    : step.timers;
  if (parts.length < 2) {
    return null;
  }
  return (
    <Column gap="xs">
      {parts.map(({ label, durationSec }, index) => (
        <Row key={index} accessible isSpread wraps>
          <AppText variant="detail" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="detail" weight="medium" isTabular>
            {formatSeconds(durationSec)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}
