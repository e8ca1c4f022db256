import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getNotesError } from '../../domain/recipe/formSchemas';
import type { Recipe } from '../../domain/recipe/types';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useRecipeDetailsForm } from '../../hooks/useRecipeDetailsForm';
import { useScrollToLine } from '../../hooks/useScrollToLine';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { Screen, ScrollPane, SplitView } from '../layout';
import { ConfirmSheet } from '../modals';
import { TopBar } from '../navigation';
import { ColorPicker } from './ColorPicker';
import { DetailsFields } from './DetailsFields';
import { DirectionsSection } from './DirectionsSection';
import { EditorContext, type EditorSheet } from './editorContext';
import { EditorFooter } from './EditorFooter';
import { EditorSheets } from './EditorSheets';
import { IngredientsSection } from './IngredientsSection';
import { NotesField } from './NotesField';
import { PhotoField } from './PhotoField';
import { SourceImageList } from './SourceImageList';

interface RecipeEditorProps {
  recipe: Recipe;
  isNew: boolean;
  focusesUnconfirmedStep?: boolean;
  onLeave: () => void;
}

export function RecipeEditor({
  recipe,
  isNew,
  focusesUnconfirmedStep,
  onLeave,
}: RecipeEditorProps) {
  const { color, sourceImages, ingredients, steps } = recipe;
  const { fold } = useWindowLayout();
  const [sheet, openSheet] = useState<EditorSheet | null>(null);
  const { control, handleSubmit } = useRecipeDetailsForm(recipe);
  const { leaveQuestion, saveRecipe } = useEditorExit();
  const { scrollRef, contentRef, registerLineView, scrollToNextLine } =
    useScrollToLine();
  const hasPendingScrollRef = useRef(focusesUnconfirmedStep);
  const context = useMemo(
    () => ({ color, sourceImages, openSheet, registerLineView }),
    [color, sourceImages, registerLineView],
  );
  const checkLines = [...ingredients, ...steps].filter(line => line.checkFlag);
  const unconfirmedSteps = steps.filter(step => !step.timeConfirmed);

  function handleContentLayout() {
    if (hasPendingScrollRef.current) {
      hasPendingScrollRef.current = false;
      scrollToNextLine(unconfirmedSteps);
    }
  }

  const extras = (
    <>
      <NotesField notes={recipe.notes} />
      <ColorPicker />
      <PhotoField recipe={recipe} />
      <SourceImageList />
    </>
  );
  const linesPane = (
    <ScrollPane ref={scrollRef}>
      <View
        ref={contentRef}
        onLayout={handleContentLayout}
        style={styles.content}>
        <DetailsFields recipe={recipe} control={control} />
        <IngredientsSection ingredients={ingredients} scrollRef={scrollRef} />
        <DirectionsSection steps={steps} scrollRef={scrollRef} />
        {!fold && extras}
      </View>
    </ScrollPane>
  );

  return (
    <EditorContext value={context}>
      <Screen
        scrolls={false}
        isSplit={fold !== null}
        header={
          <TopBar
            title={isNew ? 'Review recipe' : 'Edit recipe'}
            leaveKind="close"
            onLeave={onLeave}
          />
        }
        footer={
          <EditorFooter
            checkLines={checkLines}
            unconfirmedSteps={unconfirmedSteps}
            canSave={checkLines.length === 0 && !getNotesError(recipe.notes)}
            onShowNext={scrollToNextLine}
            onSave={handleSubmit(saveRecipe, () =>
              scrollRef.current?.scrollTo({ y: 0 }),
            )}
          />
        }>
        {fold ? (
          <SplitView
            primary={linesPane}
            secondary={<ScrollPane>{extras}</ScrollPane>}
          />
        ) : (
          linesPane
        )}
        {sheet && (
          <EditorSheets
            sheet={sheet}
            recipe={recipe}
            onClose={() => openSheet(null)}
          />
        )}
        {leaveQuestion && (
          <ConfirmSheet
            title={isNew ? 'Discard this recipe?' : 'Discard your changes?'}
            message={
              isNew
                ? "It hasn't been saved yet."
                : 'The recipe stays as it was last saved.'
            }
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            {...leaveQuestion}
          />
        )}
      </Screen>
    </EditorContext>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
