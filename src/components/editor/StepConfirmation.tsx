import { StyleSheet, View } from 'react-native';

import { formatMinutes } from '../../domain/format';
import { confirmStepDuration } from '../../domain/recipe/confirmLine';
import type { Step } from '../../domain/recipe/types';
import { acceptSuggestedDuration, canConfirmStep } from '../../domain/step';
import { useLineActions } from '../../hooks/useLineActions';
import { spacing } from '../../theme';
import { AppButton, Checkbox } from '../forms';
import { EqualColumns, Row } from '../layout';
import { AppText } from '../ui';
import { DURATION_SOURCE_LABELS, getNoDurationLabel } from './stepLabels';

interface StepConfirmationProps {
  step: Step;
  number: number;
}

/** One tap confirms a step: on its checkbox, or on a choice of time when the recipe states none. */
export function StepConfirmation({ step, number }: StepConfirmationProps) {
  const { updateStep } = useLineActions();
  const isConfirmable = canConfirmStep(step);

  function renderChoice(label: string, confirm: (current: Step) => Step) {
    return (
      <AppButton
        variant="outline"
        label={label}
        accessibilityLabel={`${label}, step ${number}`}
        onPress={() => updateStep(step.id, confirm)}
      />
    );
  }

  if (step.durationMin === null && !step.timeConfirmed && isConfirmable) {
    return (
      <View style={styles.choices}>
        <EqualColumns>
          {step.suggestedDurationMin !== null &&
            renderChoice(
              `About ${formatMinutes(step.suggestedDurationMin)}`,
              acceptSuggestedDuration,
            )}
          {renderChoice(getNoDurationLabel(step), current =>
            confirmStepDuration(current, null),
          )}
        </EqualColumns>
      </View>
    );
  }
  const source = isConfirmable
    ? DURATION_SOURCE_LABELS[step.durationSource]
    : 'Set a time first';
  return (
    <Checkbox
      accessibilityLabel={`Time confirmed, step ${number}, ${source}`}
      isChecked={step.timeConfirmed}
      isDisabled={!isConfirmable}
      onChange={timeConfirmed =>
        updateStep(step.id, current => ({ ...current, timeConfirmed }))
      }>
      <Row fills isSpread wraps gap="xs">
        <AppText variant="detail">Time confirmed</AppText>
        <AppText variant="caption" color="secondaryText">
          {source}
        </AppText>
      </Row>
    </Checkbox>
  );
}

const styles = StyleSheet.create({
  choices: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
