import type { Countdown } from '../../../domain/cooking/types';
import type { AlarmContent } from '../../alarms';

export const NOW = Date.UTC(2027, 0, 15, 17);
export const ENDS_AT = NOW + 600_000;
export const FIRE_AT = ENDS_AT + 1000;
export const TARGET = { mealId: 'meal', stepId: 'step', at: ENDS_AT };
export const PAYLOAD = JSON.stringify(TARGET);

export const TIMER: AlarmContent = {
  kind: 'timer',
  mealId: 'meal',
  stepId: 'step',
  title: 'Rice: Simmer',
  body: 'Step 2. Check the food.',
  sound: 'chime',
};

export const COUNTDOWN: Countdown = {
  mealId: 'meal',
  stepId: 'step',
  label: 'Simmer',
  dishTitle: 'Rice',
  color: '#C23B35',
  endsAt: ENDS_AT,
  durationSec: 600,
};
