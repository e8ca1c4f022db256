import type { createStore } from 'jotai/vanilla';

import type { CookingAction } from '../domain/cooking/types';
import type { Recipe } from '../domain/recipe/types';
import type { Meal } from '../domain/schedule/types';
import type { Timestamp } from '../domain/time';

export type AppStore = ReturnType<typeof createStore>;

export type LoadStatus = 'loading' | 'ready' | 'failed' | 'newerVersion';

export interface EditorDraft {
  /** May be invalid as a recipe, such as with an empty title. */
  recipe: Recipe;
  isNew: boolean;
}

/** The previous value of each field that changed. `steps` holds only the changed steps. */
export type MealSnapshot = Partial<Meal>;

export interface UndoEntry {
  mealId: string;
  /** Increases with each action on the meal. */
  sequenceNumber: number;
  action: CookingAction;
  snapshot: MealSnapshot;
  createdAt: Timestamp;
}

export interface CorruptRow {
  key: string;
  /** Text for the cook, such as `The recipe "Lemon Cake"`. */
  name: string;
}
