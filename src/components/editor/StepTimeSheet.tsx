import { StyleSheet } from 'react-native';

import { formatMinutes } from '../../domain/format';
import type { TemperatureUnit } from '../../domain/recipe/ovenTemperature';
import type { Step } from '../../domain/recipe/types';
import { useSheet } from '../../hooks/useSheet';
import { useStepTimeForm } from '../../hooks/useStepTimeForm';
import { AppButton, FormTextField, SwitchRow } from '../forms';
import { EqualColumns, Row } from '../layout';
import { Sheet } from '../modals';
import { AppText } from '../ui';
import { getNoDurationLabel } from './stepLabels';

interface StepTimeSheetProps {
  step: Step;
  number: number;
  unit: TemperatureUnit;
  onClose: () => void;
}

const QUICK_DURATIONS_MIN = [2, 5, 10, 15, 20, 30, 45, 60];

export function StepTimeSheet({
  step,
  number,
  unit,
  onClose,
}: StepTimeSheetProps) {
  const sheet = useSheet(onClose);
  const form = useStepTimeForm(step, unit, () => sheet.close());
  const fieldProps = {
    control: form.control,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
  } as const;
  const temperatureField = form.hasTemperature && (
    <FormTextField
      {...fieldProps}
      name="temperature"
      label={`Oven temperature (°${unit})`}
    />
  );
  // The switch then concerns only the other work, so the temperature stays with the preheat.
  const isPreheatTemperature = step.additionalTask !== null && step.usesOven;
  return (
    <Sheet
      controller={sheet}
      title={`Time for step ${number}`}
      footer={
        <EqualColumns>
          {!step.requiresDuration && step.kind !== 'preheat' && (
            <AppButton
              variant="outline"
              label={getNoDurationLabel(step)}
              onPress={form.submitNoDuration}
            />
          )}
          <AppButton label="Confirm time" onPress={form.submitFields} />
        </EqualColumns>
      }>
      <AppText variant="detail" color="secondaryText">
        {step.text}
      </AppText>
      {step.additionalTask && <AppText weight="semibold">{step.label}</AppText>}
      <Row align="flex-start">
        <FormTextField
          {...fieldProps}
          name="hours"
          label="Hours"
          containerStyle={styles.field}
        />
        <FormTextField
          {...fieldProps}
          name="minutes"
          label="Minutes"
          containerStyle={styles.field}
        />
      </Row>
      <Row wraps>
        {QUICK_DURATIONS_MIN.map(durationMin => (
          <AppButton
            key={durationMin}
            variant="neutral"
            label={formatMinutes(durationMin)}
            onPress={() => form.fillDuration(durationMin)}
            style={styles.choice}
          />
        ))}
      </Row>
      {step.timers.length > 1 && (
        <AppText variant="detail" color="secondaryText">
          A different time replaces this step's {step.timers.length} timers with
          one.
        </AppText>
      )}
      {isPreheatTemperature && temperatureField}
      {step.additionalTask && (
        <FormTextField
          {...fieldProps}
          name="additionalMinutes"
          label={`${step.additionalTask.label} (minutes)`}
        />
      )}
      <SwitchRow
        title="In the oven"
        description={step.additionalTask?.label}
        isOn={form.isInOven}
        onChange={form.setInOven}
      />
      {!isPreheatTemperature && temperatureField}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  choice: { flexGrow: 1, minWidth: '22%', paddingHorizontal: 6 },
});
