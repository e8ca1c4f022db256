import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { object, string } from 'yup';

import {
  getProjectedServeTime,
  type CookingAction,
} from '../../domain/cooking';
import type { Meal } from '../../domain/schedule';
import { usePlanChange } from '../../hooks/usePlanChange';
import { useStatusTime } from '../../hooks/useTime';
import { FormTextField, SegmentedControl } from '../forms';
import { PlanChangeSheet } from '../meal/PlanChangeSheet';

interface DelaySheetProps {
  meal: Meal;
  onClose: () => void;
}

const PRESET_DELAYS_MIN = [5, 10, 15];
const MAX_DELAY_MIN = 1440;

const DELAY_OPTIONS = [
  ...PRESET_DELAYS_MIN.map(value => ({ value, label: `${value} min` })),
  { value: null, label: 'Custom' },
];

const DELAY_SCHEMA = object({
  minutes: string()
    .defined()
    .test(
      'range',
      `Enter whole minutes from 1 to ${MAX_DELAY_MIN}.`,
      text =>
        Number.isInteger(Number(text)) &&
        Number(text) >= 1 &&
        Number(text) <= MAX_DELAY_MIN,
    ),
});

/** "Running late". It opens with the delay that the meal is behind by. */
export function DelaySheet({ meal, onClose }: DelaySheetProps) {
  const { behindMin } = getProjectedServeTime(meal, useStatusTime());
  const offeredMin = Math.min(behindMin, MAX_DELAY_MIN) || 5;
  const [presetMin, setPresetMin] = useState(
    PRESET_DELAYS_MIN.includes(offeredMin) ? offeredMin : null,
  );
  const { control } = useForm({
    mode: 'onChange',
    defaultValues: { minutes: String(offeredMin) },
    resolver: yupResolver(DELAY_SCHEMA),
  });
  const minutes = useWatch({ control, name: 'minutes' });
  const delayMin =
    presetMin ?? (DELAY_SCHEMA.isValidSync({ minutes }) ? Number(minutes) : 0);
  const action = useMemo(
    (): CookingAction => ({ type: 'applyDelay', delayMin }),
    [delayMin],
  );
  const { preview, applyChange } = usePlanChange(meal, action);
  return (
    <PlanChangeSheet
      title="Running late"
      preview={preview}
      onApply={applyChange}
      onClose={onClose}>
      <SegmentedControl
        accessibilityLabel="Delay"
        options={DELAY_OPTIONS}
        value={presetMin}
        onChange={setPresetMin}
      />
      {presetMin === null && (
        <FormTextField
          control={control}
          name="minutes"
          label="Minutes late"
          keyboardType="number-pad"
          selectTextOnFocus
        />
      )}
    </PlanChangeSheet>
  );
}
