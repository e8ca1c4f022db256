import { memo } from 'react';
import { View } from 'react-native';

import {
  isStepFinished,
  type StepStatus,
  type TimelineEntry,
} from '../../domain/schedule';
import { useStepStatus } from '../../hooks/useTime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { createStylesHook } from '../../theme';
import { Column, Row } from '../layout';
import { AppText, Badge, StepNumber, Touchable, type Tone } from '../ui';
import { describeMentionedLines, getScaledText } from './describeStep';
import { DishText } from './DishText';
import { formatStepLength, STATUS_LABELS } from './mealText';
import { StepIngredients } from './StepIngredients';
import { StepText } from './StepText';

interface TimelineRowProps extends TimelineEntry {
  startLabel: string;
  /** Adds the step's status and ingredients. */
  showsProgress?: boolean;
  onPress: (stepId: string) => void;
}

const STATUS_TONES: Partial<Record<StepStatus, Tone>> = {
  due: 'primary',
  awaitingCheck: 'primary',
  running: 'success',
  paused: 'warning',
  done: 'neutral',
  skipped: 'neutral',
};

export const TimelineRow = memo(function TimelineRowView({
  step,
  dish,
  startLabel,
  showsProgress,
  onPress,
}: TimelineRowProps) {
  const styles = useStyles();
  const { isStacked } = useWindowLayout();
  const isFinished = isStepFinished(step);
  const status = useStepStatus(step);
  const tone = showsProgress ? STATUS_TONES[status] : undefined;
  const scaledText = getScaledText({ step, dish });
  const length = formatStepLength(step);
  const listsIngredients = showsProgress && !isFinished;
  // The label follows the visible text, so that voice control can match it.
  const details = [
    listsIngredients && describeMentionedLines({ step, dish }),
    tone && STATUS_LABELS[status],
    !isFinished && length,
  ].filter(Boolean);
  return (
    <Touchable
      accessibilityLabel={`Step ${step.number}, ${startLabel}, ${
        dish.title
      }: ${scaledText} ${details.join(', ')}`}
      onPress={() => onPress(step.id)}
      style={[styles.row, isStacked && styles.stacked]}>
      <Row align="flex-start" style={!isStacked && styles.timeFirst}>
        <View style={isFinished && styles.finishedNumber}>
          <StepNumber number={step.number} color={dish.color} />
        </View>
        <AppText
          variant="detail"
          weight="semibold"
          isTabular
          style={!isStacked && styles.time}>
          {startLabel}
        </AppText>
      </Row>
      <Column gap="none" fills={!isStacked} style={styles.content}>
        <DishText variant="caption" color={dish.color}>
          {dish.title}
        </DishText>
        {isFinished ? (
          <AppText
            color="secondaryText"
            numberOfLines={2}
            style={styles.finishedText}>
            {scaledText}
          </AppText>
        ) : (
          <StepText text={step.text} dish={dish} />
        )}
        {listsIngredients && <StepIngredients step={step} dish={dish} />}
        <Row wraps>
          {tone && <Badge label={STATUS_LABELS[status]} tone={tone} />}
          {!isFinished && (
            <AppText variant="caption" color="secondaryText">
              {length}
            </AppText>
          )}
        </Row>
      </Column>
    </Touchable>
  );
});

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  stacked: { flexDirection: 'column', gap: 4 },
  timeFirst: { flexDirection: 'row-reverse' },
  time: { width: 48, paddingTop: 6 },
  content: { gap: 3 },
  finishedNumber: { transform: [{ scale: 0.75 }] },
  finishedText: { textDecorationLine: 'line-through' },
}));
