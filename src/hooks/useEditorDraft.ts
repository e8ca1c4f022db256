import { useAtomValue, useStore } from 'jotai';
import { useCallback, useState } from 'react';

import type { Recipe } from '../domain/recipe/types';
import { editorDraftAtom } from '../store';

/** Keeps returning the last draft after it is saved or discarded, for the exit transition. */
export function useEditorDraft() {
  const draft = useAtomValue(editorDraftAtom);
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft && draft !== lastDraft) {
    setLastDraft(draft);
  }
  return draft ?? lastDraft;
}

/** Returns a stable function that edits the draft. It does not subscribe the caller to the draft. */
export function useEditRecipe() {
  const store = useStore();
  return useCallback(
    (edit: (recipe: Recipe) => Recipe) => {
      const draft = store.get(editorDraftAtom);
      if (draft) {
        store.set(editorDraftAtom, { ...draft, recipe: edit(draft.recipe) });
      }
    },
    [store],
  );
}
