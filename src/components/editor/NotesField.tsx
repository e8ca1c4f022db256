import { StyleSheet } from 'react-native';

import { getNotesError } from '../../domain/recipe/formSchemas';
import { useEditRecipe } from '../../hooks/useEditorDraft';
import { AppButton, TextField } from '../forms';
import { Column, SectionTitle } from '../layout';
import { useEditorContext } from './editorContext';

interface NotesFieldProps {
  notes: string;
}

export function NotesField({ notes }: NotesFieldProps) {
  const { openSheet } = useEditorContext();
  const editRecipe = useEditRecipe();
  return (
    <Column>
      <SectionTitle title="Notes" />
      <TextField
        label="Notes"
        isLabelHidden
        placeholder="Swaps, tips, who loved it"
        multiline
        value={notes}
        onChangeText={text =>
          editRecipe(recipe => ({ ...recipe, notes: text }))
        }
        error={getNotesError(notes)}
        style={styles.input}
      />
      {notes.trim() !== '' && (
        <AppButton
          variant="neutral"
          icon="arrow-up"
          label="Move a line from notes"
          onPress={() => openSheet({ type: 'noteLines' })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 112, maxHeight: 260 } });
