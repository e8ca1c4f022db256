import { useStore } from 'jotai';

import type { RootRoutes } from '../navigation/routes';
import { editorDraftAtom, type EditorDraft } from '../store';
import { useRootNavigation } from './useRootNavigation';
import { useShowToast } from './useToast';

/** There is one editor draft, so an unfinished one is reopened instead of being replaced. */
export function useOpenEditor() {
  const store = useStore();
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  return function openEditor(
    draft: EditorDraft,
    params?: RootRoutes['RecipeEditor'],
  ) {
    if (store.get(editorDraftAtom)) {
      showToast({ tone: 'warning', message: 'Finish this recipe first.' });
    } else {
      store.set(editorDraftAtom, draft);
    }
    navigation.navigate('RecipeEditor', params, { pop: true });
  };
}
