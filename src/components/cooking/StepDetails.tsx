import { StyleSheet } from 'react-native';

import { formatSeconds } from '../../domain/format';
import type { TimelineEntry } from '../../domain/schedule';
import type { Timestamp } from '../../domain/time';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useCurrentMinute } from '../../hooks/useTime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Column, Row } from '../layout';
import { DishText } from '../meal/DishText';
import { formatStepLength } from '../meal/mealText';
import { StepIngredients } from '../meal/StepIngredients';
import { StepText } from '../meal/StepText';
import { AppText, StepNumber } from '../ui';

interface StepDetailsProps extends TimelineEntry {
  startsAt: Timestamp;
}

/** A step in large type, with its scaled ingredients and its timers. */
export function StepDetails({ step, dish, startsAt }: StepDetailsProps) {
  const now = useCurrentMinute();
  const { isStacked } = useWindowLayout();
  const { formatTimeWithDay } = useDateFormats();
  const timerNames = step.timers.map(
    timer => `${timer.label} ${formatSeconds(timer.durationSec)}`,
  );
  return (
    <Row accessible align="flex-start" wraps={isStacked} style={styles.row}>
      <StepNumber number={step.number} color={dish.color} />
      <Column gap="xs" fills style={isStacked && styles.fullRow}>
        <DishText color={dish.color}>
          {dish.title} · {formatTimeWithDay(startsAt, now)}
        </DishText>
        <StepText text={step.text} dish={dish} variant="largeBody" />
        <StepIngredients step={step} dish={dish} />
        <AppText variant="caption" color="secondaryText">
          {timerNames.length > 1
            ? timerNames.join(', then ')
            : formatStepLength(step)}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12 },
  fullRow: { minWidth: '100%' },
});
