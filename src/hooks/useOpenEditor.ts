import { useStore } from 'jotai';

import type { RootRoutes } from '../navigation/routes';
import { editorDraftAtom, type EditorDraft } from '../store';
import { useStackNavigation } from './useStackNavigation';
import { useShowToast } from './useToast';

/** There is one editor draft, so an unfinished one is kept instead of being replaced. */
export function useStoreEditorDraft() {
  const store = useStore();
  const showToast = useShowToast();
  return function storeEditorDraft(draft: EditorDraft): boolean {
    if (store.get(editorDraftAtom)) {
      showToast({ tone: 'warning', message: 'Finish this recipe first.' });
      return false;
    }
    store.set(editorDraftAtom, draft);
    return true;
  };
}

export function useOpenEditor() {
  const navigation = useStackNavigation();
  const storeEditorDraft = useStoreEditorDraft();
  return function openEditor(
    draft: EditorDraft,
    params?: RootRoutes['RecipeEditor'],
  ) {
    storeEditorDraft(draft);
    navigation.navigate('RecipeEditor', params, { pop: true });
  };
}
