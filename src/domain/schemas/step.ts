import * as v from 'valibot';

import type { StepTask, StepTimer } from '../step/types';
import { nullableNumberSchema, type SchemaEntries } from './entries';

const stepTimerSchema = v.object({
  label: v.string(),
  durationSec: v.number(),
  reminderSec: nullableNumberSchema,
  endsWithFlip: v.boolean(),
} satisfies SchemaEntries<StepTimer>);

export const stepTaskEntries = {
  label: v.string(),
  kind: v.picklist(['active', 'handsOff', 'preheat']),
  durationMin: nullableNumberSchema,
  timers: v.array(stepTimerSchema),
  usesHeat: v.boolean(),
  usesOven: v.boolean(),
} satisfies SchemaEntries<StepTask>;
