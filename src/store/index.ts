export { handleAlarmResponse } from './actions/alarmResponse';
export {
  dispatchCookingActionAtom,
  undoCookingActionAtom,
} from './actions/cooking';
export {
  dismissCorruptRowsAtom,
  retryLoadAtom,
  retrySaveAtom,
} from './actions/faults';
export { changeGroceryItemsAtom } from './actions/grocery';
export { addLibraryDataAtom, deleteAllDataAtom } from './actions/library';
export { deleteMealAtom, saveMealAtom } from './actions/meals';
export { requestAlarmPermissionsAtom } from './actions/permissions';
export {
  deleteRecipeAtom,
  saveRecipeAtom,
  undoRecipeDeletionAtom,
} from './actions/recipes';
export { updateSettingsAtom } from './actions/settings';
export {
  alarmPermissionsAtom,
  openStepRequestAtom,
  ringingStepsAtom,
} from './atoms/alarms';
export { editorDraftAtom, pasteTextAtom } from './atoms/drafts';
export { groceryItemsAtom } from './atoms/grocery';
export {
  activeMealsAtom,
  mealsByIdAtom,
  undoableActionsAtom,
} from './atoms/meals';
export { recipesByIdAtom, sortedRecipesAtom } from './atoms/recipes';
export { servicesAtom } from './atoms/runtime';
export { settingsAtom } from './atoms/settings';
export {
  corruptRowsAtom,
  hasSaveErrorAtom,
  isLibraryLoadedAtom,
  loadStatusAtom,
} from './atoms/status';
export { nowAtom, refreshClockAtom, statusTimeAtom } from './atoms/time';
export {
  createAppStore,
  disposeAppStore,
  waitUntilIdle,
} from './createAppStore';
export { createId } from './createId';
export { releaseImagesAtom } from './effects/images';
export { searchRecipes } from './searchRecipes';
export type { AppStore, EditorDraft } from './types';
export { waitForAtom } from './waitForAtom';
