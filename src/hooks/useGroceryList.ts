import { atom, useAtomValue, useSetAtom, useStore } from 'jotai';

import {
  formatGroceryList,
  groupItemsByAisle,
  groupItemsByRecipe,
} from '../domain/grocery';
import type { Settings } from '../domain/settings';
import {
  groceryItemsAtom,
  recipesByIdAtom,
  settingsAtom,
  updateSettingsAtom,
} from '../store';
import { useSystemActions } from './useSystemActions';

const groupingAtom = atom(get => get(settingsAtom).groceryGrouping);

const recipeSectionsAtom = atom(get =>
  groupItemsByRecipe(get(groceryItemsAtom)),
);

const sectionsAtom = atom(get =>
  get(groupingAtom) === 'aisle'
    ? groupItemsByAisle(get(groceryItemsAtom))
    : get(recipeSectionsAtom),
);

const hasItemsAtom = atom(get => get(groceryItemsAtom).length > 0);

export function useGrocerySections() {
  return useAtomValue(sectionsAtom);
}

export function useGroceryGrouping() {
  const updateSettings = useSetAtom(updateSettingsAtom);
  return {
    grouping: useAtomValue(groupingAtom),
    setGrouping: (groceryGrouping: Settings['groceryGrouping']) =>
      updateSettings({ groceryGrouping }),
  };
}

/** Subscribes only to whether the list is empty, so a check does not re-render the caller. */
export function useGrocerySharing() {
  const store = useStore();
  const { shareText } = useSystemActions();
  return {
    canShare: useAtomValue(hasItemsAtom),
    shareList: () => shareText(formatGroceryList(store.get(sectionsAtom))),
  };
}

/** `recipe` is undefined for a recipe that was deleted after its items were added. */
export function useListedRecipes() {
  const recipes = useAtomValue(recipesByIdAtom);
  return useAtomValue(recipeSectionsAtom).flatMap(section =>
    section.recipeId === null
      ? []
      : { section, recipe: recipes.get(section.recipeId) },
  );
}
