import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { confirmStepDuration } from '../domain/recipe/confirmLine';
import {
  createStepTimeSchema,
  parseDurationMin,
  parseWholeNumber,
} from '../domain/recipe/formSchemas';
import {
  convertFromFahrenheit,
  convertToFahrenheit,
  type TemperatureUnit,
} from '../domain/recipe/ovenTemperature';
import type { Step } from '../domain/recipe/types';
import { setAdditionalTaskDuration } from '../domain/step';
import { useLineActions } from './useLineActions';

function formatDurationFields(durationMin: number | null) {
  return {
    hours: String(Math.floor((durationMin ?? 0) / 60) || ''),
    minutes: durationMin === null ? '' : String(durationMin % 60),
  };
}

/** The fields of a step's time. Submitting confirms the step. */
export function useStepTimeForm(
  step: Step,
  unit: TemperatureUnit,
  onSaved: () => void,
) {
  const { updateStep } = useLineActions();
  const defaultValues = {
    ...formatDurationFields(step.durationMin ?? step.suggestedDurationMin),
    additionalMinutes: String(step.additionalTask?.durationMin ?? ''),
    temperature:
      step.ovenTemperatureF === null
        ? ''
        : String(convertFromFahrenheit(step.ovenTemperatureF, unit)),
  };
  const { control, handleSubmit, setValue, getValues, trigger } = useForm({
    defaultValues,
    resolver: yupResolver(createStepTimeSchema(unit)),
  });

  function saveDuration(durationMin: number | null) {
    const values = getValues();
    let updated = confirmStepDuration(step, durationMin);
    // Unchanged fields are skipped: rewriting them would merge timers and round the temperature.
    if (values.additionalMinutes !== defaultValues.additionalMinutes) {
      const additionalMin = parseWholeNumber(values.additionalMinutes) ?? 0;
      updated = setAdditionalTaskDuration(updated, additionalMin);
    }
    if (values.temperature !== defaultValues.temperature) {
      const temperature = parseWholeNumber(values.temperature);
      const ovenTemperatureF =
        temperature && convertToFahrenheit(temperature, unit);
      updated = { ...updated, ovenTemperatureF };
    }
    updateStep(step.id, () => updated);
    onSaved();
  }

  return {
    control,
    submitFields: handleSubmit(({ hours, minutes }) =>
      saveDuration(parseDurationMin(hours, minutes)),
    ),
    fillDuration(durationMin: number) {
      const { hours, minutes } = formatDurationFields(durationMin);
      setValue('hours', hours, { shouldValidate: true });
      setValue('minutes', minutes, { shouldValidate: true });
    },
    async submitNoDuration() {
      if (await trigger(['additionalMinutes', 'temperature'])) {
        saveDuration(null);
      }
    },
  };
}
