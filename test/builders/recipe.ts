import type { Ingredient, Recipe, Step } from '../../src/domain/recipe/types';

let lastId = 0;

export function createTestId(): string {
  lastId += 1;
  return `id-${lastId}`;
}

/** A confirmed 10-minute hands-off step, with one timer of `durationMin`. */
export function buildStep(overrides: Partial<Step> = {}): Step {
  const { durationMin = 10, label = 'Simmer sauce' } = overrides;
  const durationSec = (durationMin ?? 0) * 60;
  return {
    id: createTestId(),
    text: `${label}.`,
    label,
    kind: 'handsOff',
    durationMin,
    timers: durationSec
      ? [{ label, durationSec, reminderSec: null, endsWithFlip: false }]
      : [],
    usesHeat: false,
    usesOven: false,
    suggestedDurationMin: null,
    durationSource: 'recipe',
    checkFlag: false,
    overlapsPreviousStep: false,
    ovenTemperatureF: null,
    requiresAdvancePrep: false,
    requiresDuration: false,
    additionalTask: null,
    timeConfirmed: true,
    ...overrides,
  };
}

export function buildIngredient(text: string): Ingredient {
  return { id: createTestId(), text, checkFlag: false };
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: createTestId(),
    title: 'Tomato Sauce',
    color: '#C23B35',
    sourceType: 'paste',
    sourceUrl: null,
    isVideoSource: false,
    listedServings: 4,
    notes: '',
    ingredients: [buildIngredient('4 tomatoes')],
    steps: [buildStep()],
    photoName: null,
    sourceImages: [],
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}
