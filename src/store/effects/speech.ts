import { scaleStepText } from '../../domain/amount';
import { getStepStatus, type MealEntry } from '../../domain/cooking';
import { getScaleFactor, getTimeline } from '../../domain/schedule';
import { activeMealsAtom } from '../atoms/meals';
import { servicesAtom } from '../atoms/runtime';
import { settingsAtom } from '../atoms/settings';
import { isHydratedAtom } from '../atoms/status';
import { isForegroundAtom, statusTimeAtom } from '../atoms/time';
import { subscribeToAtoms } from '../subscribeToAtoms';
import type { AppStore } from '../types';

function getDueEntries(store: AppStore): MealEntry[] {
  const statusTime = store.get(statusTimeAtom);
  return store
    .get(activeMealsAtom)
    .filter(meal => meal.state === 'cooking')
    .flatMap(meal =>
      getTimeline(meal)
        .filter(({ step }) => getStepStatus(step, statusTime) === 'due')
        .map(entry => ({ ...entry, meal })),
    );
}

function formatSpokenText({ dish, step }: MealEntry): string {
  const factor = getScaleFactor(dish);
  const text = scaleStepText(step.text, dish.ingredientTexts, factor);
  return `${dish.title}, step ${step.number}. ${text}`;
}

/** Reads each step of a cooking meal once, when it becomes due in the foreground. */
export function startStepSpeech(store: AppStore) {
  const { device } = store.get(servicesAtom);
  const dueStepKeys = new Set<string>();
  let wasEnabled = false;

  function speakNewDueSteps() {
    const isEnabled =
      store.get(isHydratedAtom) &&
      store.get(isForegroundAtom) &&
      store.get(settingsAtom).readsStepsAloud;
    // The first pass after a launch, a return to the foreground or enabling only records what is already due.
    for (const entry of isEnabled ? getDueEntries(store) : []) {
      // Two entries of one direction share their text.
      const key = [
        entry.meal.id,
        entry.step.recipeId,
        entry.step.number,
        entry.step.text,
      ].join();
      if (wasEnabled && !dueStepKeys.has(key)) {
        device.speakText(formatSpokenText(entry));
      }
      dueStepKeys.add(key);
    }
    wasEnabled = isEnabled;
  }

  return subscribeToAtoms(
    store,
    [
      isHydratedAtom,
      isForegroundAtom,
      settingsAtom,
      activeMealsAtom,
      statusTimeAtom,
    ],
    speakNewDueSteps,
  );
}
