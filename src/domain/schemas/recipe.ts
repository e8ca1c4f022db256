import * as v from 'valibot';

import { RECIPE_COLORS } from '../recipe/colors';
import type {
  Ingredient,
  Recipe,
  SourceImage,
  SourceRegion,
  Step,
} from '../recipe/types';
import {
  nullableNumberSchema,
  nullableStringSchema,
  type SchemaEntries,
} from './entries';
import { stepTaskEntries } from './step';

const sourceRegionSchema = v.object({
  imageIndex: v.number(),
  left: v.number(),
  top: v.number(),
  width: v.number(),
  height: v.number(),
} satisfies SchemaEntries<SourceRegion>);

const lineEntries = {
  id: v.string(),
  text: v.string(),
  section: v.optional(v.string()),
  checkFlag: v.boolean(),
  checkReason: v.optional(
    v.picklist([
      'lowConfidence',
      'suspectAmount',
      'unrecognizedLine',
      'advancePrep',
      'perWeightTime',
    ]),
  ),
  sourceRegion: v.optional(sourceRegionSchema),
} satisfies SchemaEntries<Ingredient>;

const stepSchema = v.object({
  ...lineEntries,
  ...stepTaskEntries,
  suggestedDurationMin: nullableNumberSchema,
  durationSource: v.picklist(['recipe', 'estimate', 'user']),
  overlapsPreviousStep: v.boolean(),
  ovenTemperatureF: nullableNumberSchema,
  requiresAdvancePrep: v.boolean(),
  requiresDuration: v.boolean(),
  additionalTask: v.nullable(v.object(stepTaskEntries)),
  timeConfirmed: v.boolean(),
} satisfies SchemaEntries<Step>);

const sourceImageSchema = v.object({
  name: v.string(),
  width: v.number(),
  height: v.number(),
} satisfies SchemaEntries<SourceImage>);

/** Checks the structure only. The editor's form enforces limits such as the title's length. */
export const recipeSchema = v.object({
  id: v.string(),
  title: v.string(),
  color: v.picklist(RECIPE_COLORS),
  sourceType: v.picklist(['paste', 'link', 'screenshot', 'scan', 'file']),
  sourceUrl: nullableStringSchema,
  isVideoSource: v.boolean(),
  listedServings: nullableNumberSchema,
  notes: v.string(),
  ingredients: v.array(v.object(lineEntries)),
  steps: v.array(stepSchema),
  photoName: nullableStringSchema,
  sourceImages: v.array(sourceImageSchema),
  createdAt: v.number(),
  updatedAt: v.number(),
} satisfies SchemaEntries<Recipe>);
