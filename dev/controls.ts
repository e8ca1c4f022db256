import type { Meal } from '../src/domain/schedule';
import { MINUTE_MS } from '../src/domain/time';
import {
  addLibraryDataAtom,
  refreshClockAtom,
  waitUntilIdle,
  type AppStore,
} from '../src/store';
import { generateRecipes } from '../test/builders/library';
import { getConditions, setConditions, type Conditions } from './conditions';
import {
  createSampleDinner,
  createSampleHoliday,
  createSampleRecipe,
  SAMPLE_NAMES,
} from './samples/library';
import {
  createDinnerInProgress,
  createMealWithEightTimers,
} from './samples/mealsInProgress';
import type { createPreviewServices } from './services';
import { simulateReturnToForeground, systemLog } from './services/device';

type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

declare global {
  interface Window {
    preview: ReturnType<typeof createPreviewControls>;
  }
}

/** What the control panel and the browser tests can do to the simulated phone. */
export function createPreviewControls(
  store: AppStore,
  { clock, scheduler, storage }: PreviewServices,
) {
  async function loadSamples(meals: Meal[]) {
    await waitUntilIdle(store);
    const recipes = SAMPLE_NAMES.map(name =>
      createSampleRecipe(name, clock.getNow()),
    );
    await store.set(addLibraryDataAtom, { recipes, meals });
  }

  return {
    systemLog,
    storage,
    /** Opens Android's full-screen alarm, which closes again when no timer rings. */
    openLockScreen: () => location.assign('?lock-screen'),
    changeConditions(changes: Partial<Conditions>) {
      setConditions(changes);
      simulateReturnToForeground();
    },
    waitUntilIdle: () => waitUntilIdle(store),
    loadRecipes: () => loadSamples([]),
    loadDinner: () => loadSamples([createSampleDinner(clock.getNow())]),
    loadHoliday: () => loadSamples([createSampleHoliday(clock.getNow())]),
    loadDinnerInProgress: () =>
      loadSamples([createDinnerInProgress(clock.getNow())]),
    loadEightTimers: () =>
      loadSamples([createMealWithEightTimers(clock.getNow())]),
    async loadLargeLibrary() {
      await waitUntilIdle(store);
      await store.set(addLibraryDataAtom, { recipes: generateRecipes(2000) });
    },
    advanceClock(minutes: number) {
      setConditions({
        clockOffsetMs: getConditions().clockOffsetMs + minutes * MINUTE_MS,
      });
      store.set(refreshClockAtom);
    },
    listAlarms: () =>
      [...scheduler.alarms.values()]
        .sort((left, right) => left.at - right.at)
        .map(
          ({ at, title, body }) =>
            `${new Date(at).toLocaleTimeString()} ${title}: ${body}`,
        ),
  };
}
