import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { segmentStepText } from '../../domain/amount';
import { confirmStepText } from '../../domain/recipe/confirmLine';
import type { Step } from '../../domain/recipe/types';
import { useLineActions } from '../../hooks/useLineActions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { SwitchRow } from '../forms';
import { Column, Row } from '../layout';
import { Card, HighlightedText, StepNumber } from '../ui';
import { CheckDetails } from './CheckDetails';
import { useEditorContext } from './editorContext';
import { LineHeader } from './LineHeader';
import { StepConfirmation } from './StepConfirmation';
import { StepTimeControls } from './StepTimeControls';
import { StepTimerList } from './StepTimerList';

interface StepCardProps {
  step: Step;
  index: number;
  canOverlap: boolean;
}

export const StepCard = memo(({ step, index, canOverlap }: StepCardProps) => {
  const { color } = useEditorContext();
  const { updateStep } = useLineActions();
  const { isStacked } = useWindowLayout();
  const Title = isStacked ? Column : Row;
  const reference = { list: 'steps', id: step.id } as const;
  const number = index + 1;
  return (
    <Card tone={step.checkFlag ? 'warning' : 'outlined'} style={styles.card}>
      <LineHeader
        reference={reference}
        index={index}
        accessibilityLabel={`Step ${number}, ${step.text}`}>
        <Title align="flex-start" style={styles.title}>
          <StepNumber number={number} color={color} />
          <HighlightedText
            segments={segmentStepText(step.text, [], 1)}
            style={styles.text}
          />
        </Title>
      </LineHeader>
      {step.checkFlag && (
        <CheckDetails
          line={step}
          reference={reference}
          onConfirm={() => updateStep(step.id, confirmStepText)}
        />
      )}
      <StepTimeControls step={step} number={number} />
      <StepTimerList step={step} />
      <Column gap="none">
        {canOverlap && (
          <SwitchRow
            title="Meanwhile"
            description={`Do this during step ${index}`}
            isOn={step.overlapsPreviousStep}
            onChange={overlapsPreviousStep =>
              updateStep(step.id, current => ({
                ...current,
                overlapsPreviousStep,
              }))
            }
            style={styles.switch}
          />
        )}
        <StepConfirmation step={step} number={number} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  title: { columnGap: 12, paddingTop: spacing.xs },
  text: { paddingTop: spacing.xs },
  switch: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: spacing.xs },
});
