import { useStore } from 'jotai';
import { useState } from 'react';

import { editorDraftAtom } from '../store';

/** Whether a recipe was being edited when the app last exited. It never changes after mount. */
export function useHasEditorDraft(): boolean {
  const store = useStore();
  return useState(() => store.get(editorDraftAtom) !== null)[0];
}
