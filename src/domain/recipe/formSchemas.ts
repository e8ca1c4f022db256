import { boolean, object, string } from 'yup';

import {
  MAX_RECIPE_LINE_COUNT,
  MAX_SERVINGS,
  MAX_STEP_DURATION_MIN,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '../limits';
import { splitTextLines } from '../text/plainText';
import type { TemperatureUnit } from './ovenTemperature';
import type { Recipe } from './types';

export const TEXT_LIMIT_LABEL = `${MAX_TEXT_LENGTH.toLocaleString(
  'en-US',
)} characters`;
export const LINE_LIMIT_MESSAGE = `A recipe holds up to ${MAX_RECIPE_LINE_COUNT} ingredients and steps.`;

/** Null for an empty field, and NaN for anything but digits. */
export function parseWholeNumber(text: string): number | null {
  const digits = text.trim();
  if (digits === '') {
    return null;
  }
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** An optional whole number from `min` to `max`, as typed. */
function createNumberSchema(min: number, max: number) {
  return string()
    .defined()
    .test('range', `Enter ${min} to ${max}.`, text => {
      const value = parseWholeNumber(text);
      return value === null || (value >= min && value <= max);
    });
}

const createShortTextSchema = () =>
  string()
    .trim()
    .defined()
    .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`);

export const createDetailsSchema = () =>
  object({
    title: createShortTextSchema().required('Give the recipe a title.'),
    servings: createNumberSchema(1, MAX_SERVINGS),
  });

/** `freeLineCount` is how many lines the text may become. */
export const createLineSchema = (freeLineCount: number) =>
  object({
    heading: createShortTextSchema(),
    text: string()
      .defined()
      .max(MAX_TEXT_LENGTH, `A line holds up to ${TEXT_LIMIT_LABEL}.`)
      .test(
        'lineCount',
        LINE_LIMIT_MESSAGE,
        text => splitTextLines(text).length <= freeLineCount,
      ),
  });

export function countFreeLines({ ingredients, steps }: Recipe): number {
  return Math.max(0, MAX_RECIPE_LINE_COUNT - ingredients.length - steps.length);
}

export function getNotesError(notes: string): string | undefined {
  return notes.length > MAX_TEXT_LENGTH
    ? `Notes hold up to ${TEXT_LIMIT_LABEL}.`
    : undefined;
}

/** Null when both fields are empty. */
export function parseDurationMin(hours: string, minutes: string) {
  const [hourCount, minuteCount] = [hours, minutes].map(parseWholeNumber);
  return hourCount === null && minuteCount === null
    ? null
    : 60 * (hourCount ?? 0) + (minuteCount ?? 0);
}

const OVEN_RANGES = { F: [100, 900], C: [40, 480] } as const;

export const createStepTimeSchema = (ovenUnit: TemperatureUnit) =>
  object({
    hours: createNumberSchema(0, MAX_STEP_DURATION_MIN / 60),
    minutes: createNumberSchema(0, MAX_STEP_DURATION_MIN).test(
      'total',
      (minutes, { parent, createError }) => {
        const durationMin = parseDurationMin(parent.hours, minutes);
        if (durationMin === null) {
          return createError({ message: 'Enter a time.' });
        }
        return durationMin > MAX_STEP_DURATION_MIN
          ? createError({
              message: `A step takes up to ${
                MAX_STEP_DURATION_MIN / 60
              } hours.`,
            })
          : true;
      },
    ),
    additionalMinutes: createNumberSchema(0, MAX_STEP_DURATION_MIN),
    isInOven: boolean().default(false),
    temperature: createNumberSchema(
      OVEN_RANGES[ovenUnit][0],
      OVEN_RANGES[ovenUnit][1],
    ),
  });
