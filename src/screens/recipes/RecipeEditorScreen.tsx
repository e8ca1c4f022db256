import { RecipeEditor } from '../../components/editor/RecipeEditor';
import { useEditorDraft } from '../../hooks/useEditorDraft';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import type { RootScreenProps } from '../../navigation/routes';

export function RecipeEditorScreen({
  route,
  navigation,
}: RootScreenProps<'RecipeEditor'>) {
  const draft = useEditorDraft();
  useLeaveWhen(!draft);
  return (
    draft && (
      <RecipeEditor
        key={draft.recipe.id}
        {...draft}
        focusesUnconfirmedStep={route.params?.focusesUnconfirmedStep}
        onLeave={navigation.goBack}
      />
    )
  );
}
