import { StyleSheet } from 'react-native';

import { formatMinutes } from '../../domain/format';
import { getWorkKind, setWorkKind } from '../../domain/recipe/editSteps';
import type { Step } from '../../domain/recipe/types';
import { useLineActions } from '../../hooks/useLineActions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppButton, SegmentedControl } from '../forms';
import { Row } from '../layout';
import { AppText } from '../ui';
import { useEditorContext } from './editorContext';
import { getNoDurationLabel } from './stepLabels';

interface StepTimeControlsProps {
  step: Step;
  number: number;
}

const KIND_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'handsOff', label: 'Hands-off' },
] as const;

function getDurationLabel(step: Step): string {
  if (step.durationMin !== null) {
    return formatMinutes(step.durationMin);
  }
  return step.timeConfirmed ? getNoDurationLabel(step) : 'Set time';
}

/** The duration chip and the Active/Hands-off switch. */
export function StepTimeControls({ step, number }: StepTimeControlsProps) {
  const { openSheet } = useEditorContext();
  const { updateStep } = useLineActions();
  const { isStacked } = useWindowLayout();
  const label = getDurationLabel(step);
  const kind = getWorkKind(step);
  return (
    <Row wraps>
      <AppButton
        variant="neutral"
        icon="timer-outline"
        label={label}
        accessibilityLabel={`${label}, change the time of step ${number}`}
        onPress={() => openSheet({ type: 'stepTime', id: step.id })}
        style={isStacked ? styles.fullWidth : kind !== 'preheat' && styles.chip}
      />
      {kind === 'preheat' ? (
        <AppText variant="detail" color="secondaryText">
          Preheat, hands-off
        </AppText>
      ) : (
        <SegmentedControl
          accessibilityLabel={`Attention for step ${number}`}
          options={KIND_OPTIONS}
          value={kind}
          onChange={value =>
            updateStep(step.id, current => setWorkKind(current, value))
          }
          style={isStacked ? styles.fullWidth : styles.kind}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  // The chip fills its row only when the switch wraps below it.
  chip: { flexGrow: 1 },
  kind: { flexGrow: 100, minWidth: 176 },
});
