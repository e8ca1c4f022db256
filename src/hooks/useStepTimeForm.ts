import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';

import { confirmStepDuration } from '../domain/recipe/confirmLine';
import { findOvenTemperature } from '../domain/recipe/editSteps';
import {
  createStepTimeSchema,
  parseDurationMin,
  parseWholeNumber,
} from '../domain/recipe/formSchemas';
import { usesOven } from '../domain/recipe/lines';
import {
  convertFromFahrenheit,
  convertToFahrenheit,
  type TemperatureUnit,
} from '../domain/recipe/ovenTemperature';
import type { Step } from '../domain/recipe/types';
import {
  isWorkInOven,
  setAdditionalTaskDuration,
  setOvenUse,
} from '../domain/step';
import { useEditorDraft } from './useEditorDraft';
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
  const steps = useEditorDraft()?.recipe.steps ?? [];
  const ovenTemperatureF = findOvenTemperature(steps, step);
  const defaultValues = {
    ...formatDurationFields(step.durationMin ?? step.suggestedDurationMin),
    additionalMinutes: String(step.additionalTask?.durationMin ?? ''),
    isInOven: isWorkInOven(step),
    temperature:
      ovenTemperatureF === null
        ? ''
        : String(convertFromFahrenheit(ovenTemperatureF, unit)),
  };
  const { control, handleSubmit, setValue, getValues, trigger, resetField } =
    useForm({
      defaultValues,
      resolver: yupResolver(createStepTimeSchema(unit)),
    });

  const isInOven = useWatch({ control, name: 'isInOven' });
  const hasTemperature = usesOven(setOvenUse(step, isInOven));

  function saveDuration(durationMin: number | null) {
    const values = getValues();
    let updated = confirmStepDuration(
      { ...step, ovenTemperatureF },
      durationMin,
    );
    // Unchanged fields are skipped: rewriting them would merge timers and round the temperature.
    if (values.additionalMinutes !== defaultValues.additionalMinutes) {
      const additionalMin = parseWholeNumber(values.additionalMinutes) ?? 0;
      updated = setAdditionalTaskDuration(updated, additionalMin);
    }
    if (values.temperature !== defaultValues.temperature) {
      const temperature = parseWholeNumber(values.temperature);
      updated = {
        ...updated,
        ovenTemperatureF: temperature && convertToFahrenheit(temperature, unit),
      };
    }
    updateStep(step.id, () => setOvenUse(updated, values.isInOven));
    onSaved();
  }

  return {
    control,
    isInOven,
    hasTemperature,
    setInOven(isOn: boolean) {
      setValue('isInOven', isOn);
      // An invalid value in the hidden field would block submission.
      if (!usesOven(setOvenUse(step, isOn))) {
        resetField('temperature');
      }
    },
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
