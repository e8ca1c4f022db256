import * as v from 'valibot';

import { ALARM_SOUNDS, type Settings, THEME_PREFERENCES } from '../settings';
import type { SchemaEntries } from './entries';

export const settingsSchema = v.object({
  alarmSound: v.picklist(ALARM_SOUNDS),
  theme: v.picklist(THEME_PREFERENCES),
  readsStepsAloud: v.boolean(),
  groceryGrouping: v.picklist(['recipe', 'aisle']),
} satisfies SchemaEntries<Settings>);
