import * as v from 'valibot';

import { RECIPE_COLORS } from '../recipe/colors';
import type {
  AdvancePrepStep,
  Dish,
  Meal,
  ScheduledStep,
} from '../schedule/types';
import { nullableNumberSchema, type SchemaEntries } from './entries';
import { stepTaskEntries } from './step';

const advancePrepStepSchema = v.object({
  number: v.number(),
  text: v.string(),
} satisfies SchemaEntries<AdvancePrepStep>);

const dishSchema = v.object({
  recipeId: v.string(),
  title: v.string(),
  color: v.picklist(RECIPE_COLORS),
  listedServings: nullableNumberSchema,
  servings: nullableNumberSchema,
  serveOffsetMin: v.number(),
  ingredientTexts: v.array(v.string()),
  ingredientSections: v.array(v.nullable(v.string())),
  advancePrepSteps: v.array(advancePrepStepSchema),
  unconfirmedStepNumbers: v.array(v.number()),
} satisfies SchemaEntries<Dish>);

const scheduledStepSchema = v.object({
  ...stepTaskEntries,
  id: v.string(),
  recipeId: v.string(),
  number: v.number(),
  text: v.string(),
  section: v.nullable(v.string()),
  isSilent: v.boolean(),
  overlapsPreviousStep: v.boolean(),
  ovenTemperatureF: nullableNumberSchema,
  plannedStart: v.number(),
  plannedEnd: v.number(),
  state: v.picklist(['pending', 'running', 'paused', 'done', 'skipped']),
  timerIndex: v.number(),
  startedAt: nullableNumberSchema,
  endsAt: nullableNumberSchema,
  addedSec: v.number(),
  pausedRemainingSec: nullableNumberSchema,
  alarmDismissedAt: nullableNumberSchema,
  completedAt: nullableNumberSchema,
} satisfies SchemaEntries<ScheduledStep>);

export const mealSchema = v.object({
  id: v.string(),
  title: v.string(),
  serveAt: v.number(),
  delayMin: v.number(),
  mode: v.picklist(['dinner', 'holiday']),
  state: v.picklist(['draft', 'scheduled', 'cooking', 'finished', 'cancelled']),
  cookCount: v.number(),
  ovenCount: v.number(),
  dishes: v.array(dishSchema),
  steps: v.array(scheduledStepSchema),
} satisfies SchemaEntries<Meal>);
