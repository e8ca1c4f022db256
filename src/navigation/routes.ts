import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Timestamp } from '../domain/time';

export type TabRoutes = {
  Tonight: undefined;
  /** `recipeId` is the recipe in the right pane. */
  Recipes: { recipeId?: string } | undefined;
  Grocery: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Recipe: { recipeId: string };
  /** Edits the stored editor draft. */
  RecipeEditor: { focusesUnconfirmedStep?: boolean } | undefined;
  PasteImport: undefined;
  /** `url` fills the field. */
  LinkImport: { url: string } | undefined;
  ImageImport: { sourceType: 'screenshot' | 'scan' };
  /** Restores a backup or imports another app's export. */
  FileImport: undefined;
  /** The meal is stored from its first edit; until then `day` sets its date. */
  MealPlanner: { mealId: string; day?: Timestamp };
  Cooking: { mealId: string; stepId?: string };
  FullScreenTimer: { mealId: string };
};

export type RootScreenProps<Name extends keyof RootRoutes> = StackScreenProps<
  RootRoutes,
  Name
>;
