import { atom, type Getter } from 'jotai/vanilla';

import { listImageNames } from '../../domain/recipe/recipeImages';
import type { Recipe } from '../../domain/recipe/types';
import { deleteImages } from '../../services/deleteImages';
import { editorDraftAtom } from '../atoms/drafts';
import { recipeDeletionsAtom, recipesByIdAtom } from '../atoms/recipes';
import { runtimeAtom, servicesAtom } from '../atoms/runtime';
import {
  corruptRowsAtom,
  hasSaveErrorAtom,
  isLibraryLoadedAtom,
  storedCorruptRowsAtom,
} from '../atoms/status';
import type { AppStore } from '../types';

const purgeCandidatesAtom = atom<readonly string[]>([]);

/**
 * Marks the images that exist now for deletion if nothing references them.
 * An image added later is never a candidate, which protects an import in progress.
 */
export const markPurgeCandidatesAtom = atom(null, async (get, set) => {
  try {
    set(purgeCandidatesAtom, await get(servicesAtom).imageStore.listImages());
  } catch {
    // The next launch lists the images again.
  }
});

/** Marks the images of `recipe` for deletion if nothing references them any longer. */
export const releaseImagesAtom = atom(null, (_get, set, recipe: Recipe) =>
  set(purgeCandidatesAtom, names => [...names, ...listImageNames(recipe)]),
);

const canPurgeAtom = atom(
  get =>
    get(purgeCandidatesAtom).length > 0 &&
    get(isLibraryLoadedAtom) &&
    !get(hasSaveErrorAtom) &&
    get(corruptRowsAtom).length === 0,
);

function getUnreferencedNames(get: Getter): string[] {
  const names = new Set(get(purgeCandidatesAtom));
  const excludeImages = (recipe: Recipe | undefined) => {
    if (recipe) {
      listImageNames(recipe).forEach(name => names.delete(name));
    }
  };
  get(recipesByIdAtom).forEach(excludeImages);
  get(recipeDeletionsAtom).forEach(({ recipe }) => excludeImages(recipe));
  excludeImages(get(editorDraftAtom)?.recipe);
  // An unreadable row has empty `text` and might name any image.
  const corruptRows = get(storedCorruptRowsAtom);
  return [...names].filter(
    name => !corruptRows.some(({ text }) => !text || text.includes(name)),
  );
}

export function startImagePurge(store: AppStore) {
  const { services, tasks, writeQueue } = store.get(runtimeAtom);
  const purgeTask = tasks.createSerialTask(async () => {
    // Until every change is written, storage can reference images that memory does not.
    while (store.get(canPurgeAtom) && writeQueue.hasUnsavedRows()) {
      if (tasks.isStopped()) {
        return;
      }
      await writeQueue.flushRows();
    }
    if (!store.get(canPurgeAtom)) {
      return;
    }
    const names = getUnreferencedNames(store.get);
    store.set(purgeCandidatesAtom, []);
    await deleteImages(names, services.imageStore);
  });
  void tasks.trackTask(store.set(markPurgeCandidatesAtom));
  return store.sub(canPurgeAtom, purgeTask.run);
}
