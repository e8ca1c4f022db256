import { StyleSheet } from 'react-native';

import type { TimelineEntry } from '../../domain/schedule';
import { useStepStatus } from '../../hooks/useTime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { Column, Row } from '../layout';
import { AppText, Badge } from '../ui';
import { Countdown } from './Countdown';
import { CountdownRing } from './CountdownRing';
import { getExpiryPrompt, getTimerLabel } from './timerText';

/** The ring, name and countdown of a step in progress. */
export function TimerSummary({ step, dish }: TimelineEntry) {
  const { isStacked } = useWindowLayout();
  const status = useStepStatus(step);
  const position =
    step.timers.length > 1
      ? ` · timer ${step.timerIndex + 1} of ${step.timers.length}`
      : '';
  return (
    <Row accessible wraps={isStacked} style={styles.row}>
      <CountdownRing step={step} dish={dish} />
      <Column gap="none" fills style={isStacked && styles.fullRow}>
        <AppText weight="semibold">{getTimerLabel(step)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {dish.title}
          {position}
        </AppText>
      </Column>
      <Column gap="none" align={isStacked ? 'flex-start' : 'flex-end'}>
        <Countdown
          step={step}
          variant="largeTitle"
          color={status === 'awaitingCheck' ? 'primary' : 'text'}
        />
        {status === 'paused' && <Badge label="Paused" tone="warning" />}
        {status === 'awaitingCheck' && (
          <Badge label={getExpiryPrompt(step)} tone="primary" isSolid />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12 },
  fullRow: { minWidth: '70%' },
});
