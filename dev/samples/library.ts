import { parseRecipeText } from '../../src/domain/import/text';
import type { RecipeColor } from '../../src/domain/recipe/colors';
import { createRecipe } from '../../src/domain/recipe/createRecipe';
import type { Recipe } from '../../src/domain/recipe/types';
import {
  addDish,
  createMeal,
  getStartTime,
  setServeAt,
  type Meal,
} from '../../src/domain/schedule';
import { acceptSuggestedDuration } from '../../src/domain/step';
import { MINUTE_MS, type Timestamp } from '../../src/domain/time';
import { SAMPLE_RECIPES, type SampleName } from './recipes';

const SAMPLE_COLORS: Record<SampleName, RecipeColor> = {
  chicken: '#C23B35',
  potatoes: '#A16207',
  beans: '#15803D',
  turkey: '#C2410C',
  stuffing: '#0F766E',
  mash: '#A16207',
  cranberry: '#BE185D',
  gravy: '#1D4ED8',
  salad: '#15803D',
  crumble: '#7C3AED',
  salmon: '#0F766E',
};

/** Left unconfirmed, so that the "Needs review" state can be seen. */
const UNREVIEWED_SAMPLE: SampleName = 'salmon';

export const SAMPLE_NAMES = Object.keys(SAMPLE_RECIPES) as SampleName[];

/** The id is `name`, so loading the samples twice adds no duplicates. */
export function createSampleRecipe(name: SampleName, now: Timestamp): Recipe {
  const draft = parseRecipeText(SAMPLE_RECIPES[name]);
  if (!draft) {
    throw new Error(`Sample "${name}" did not parse`);
  }
  let idCount = 0;
  const createId = () => `${name}-${(idCount += 1)}`;
  const recipe = createRecipe(
    draft,
    { sourceType: 'paste' },
    { color: SAMPLE_COLORS[name], now, createId },
  );
  const steps =
    name === UNREVIEWED_SAMPLE
      ? recipe.steps
      : recipe.steps.map(acceptSuggestedDuration);
  return { ...recipe, id: name, steps };
}

function addSamples(emptyMeal: Meal, names: SampleName[], now: Timestamp) {
  return names.reduce((meal, name) => {
    const result = addDish(meal, createSampleRecipe(name, now));
    if (typeof result === 'string') {
      throw new Error(`addDish returned ${result} for sample "${name}"`);
    }
    return result;
  }, emptyMeal);
}

const DINNER_LEAD_TIME_MS = 20 * MINUTE_MS;
const ROUNDING_MS = 5 * MINUTE_MS;

/** Its first step starts about 20 minutes after `now`. */
export function createSampleDinner(now: Timestamp): Meal {
  const meal = addSamples(
    createMeal({ id: 'dinner', title: 'Roast dinner', serveAt: now }),
    ['chicken', 'potatoes', 'beans'],
    now,
  );
  const serveAt = now + (now - getStartTime(meal)) + DINNER_LEAD_TIME_MS;
  return setServeAt(meal, Math.ceil(serveAt / ROUNDING_MS) * ROUNDING_MS);
}

/** Eight dishes, three weeks after `now`. */
export function createSampleHoliday(now: Timestamp): Meal {
  const date = new Date(now);
  const serveAt = new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate() + 21,
    17,
  ).getTime();
  return addSamples(
    createMeal({
      id: 'holiday',
      title: 'Birthday feast',
      mode: 'holiday',
      serveAt,
    }),
    [
      'turkey',
      'stuffing',
      'mash',
      'beans',
      'cranberry',
      'gravy',
      'salad',
      'crumble',
    ],
    now,
  );
}
