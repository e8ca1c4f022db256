import { StyleSheet } from 'react-native';

import type { ActionPreview } from '../../domain/cooking';
import { formatCount } from '../../domain/format';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Column, Row } from '../layout';
import { AppText, Card, StepNumber } from '../ui';
import { TimeChange } from './TimeChange';
import { WaitingDishes } from './WaitingDishes';

interface PlanChangePreviewProps {
  preview: ActionPreview;
}

export function PlanChangePreview({ preview }: PlanChangePreviewProps) {
  const { formatShortTime, formatTime, formatTimeWithDay } = useDateFormats();
  const { isStacked } = useWindowLayout();
  const {
    oldServeTime,
    newServeTime,
    movedSteps,
    waitingDishes,
    runningTimerCount,
  } = preview;
  return (
    <>
      <Card tone="primary" style={styles.serveCard}>
        {newServeTime === oldServeTime ? (
          <AppText weight="semibold">
            Dinner stays at {formatTime(oldServeTime)}
          </AppText>
        ) : (
          <Row
            accessible
            role="img"
            aria-label={`Dinner moves from ${formatTime(
              oldServeTime,
            )} to ${formatTime(newServeTime)}`}
            isSpread
            wraps>
            <AppText weight="semibold">Dinner</AppText>
            <TimeChange
              oldLabel={formatShortTime(oldServeTime, newServeTime)}
              newLabel={formatTimeWithDay(newServeTime, oldServeTime)}
              isEmphasized
            />
          </Row>
        )}
      </Card>
      <WaitingDishes waitingDishes={waitingDishes} />
      {movedSteps.map(({ step, dish, oldStart, newStart }) => (
        <Row
          key={step.id}
          accessible
          role="img"
          aria-label={`${dish.title}, step ${step.number}, ${
            step.label
          }: from ${formatTime(oldStart)} to ${formatTime(newStart)}`}
          wraps={isStacked}>
          <StepNumber number={step.number} color={dish.color} />
          <Column gap="none" fills style={isStacked && styles.fullRow}>
            <AppText>{step.label}</AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={1}>
              {dish.title}
            </AppText>
          </Column>
          <TimeChange
            oldLabel={formatShortTime(oldStart, oldServeTime)}
            newLabel={formatShortTime(newStart, oldServeTime)}
          />
        </Row>
      ))}
      {runningTimerCount > 0 && (
        <AppText variant="detail" color="secondaryText">
          Your {formatCount(runningTimerCount, 'running timer')} won't change.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  serveCard: { borderWidth: 0, paddingVertical: 14 },
  fullRow: { minWidth: '80%' },
});
