import { Banner } from '../../components/feedback';
import { AppButton, TextField } from '../../components/forms';
import { Column, Screen } from '../../components/layout';
import { ConfirmSheet } from '../../components/modals';
import { TopBar } from '../../components/navigation';
import {
  LINE_LIMIT_MESSAGE,
  TEXT_LIMIT_LABEL,
} from '../../domain/recipe/formSchemas';
import { usePasteImport, type PasteFailure } from '../../hooks/usePasteImport';
import type { RootScreenProps } from '../../navigation/routes';

const FAILURE_MESSAGES: Record<PasteFailure, string> = {
  empty: 'Paste or type a recipe first.',
  emptyClipboard: 'Nothing to paste. Copy a recipe, then try again.',
  noRecipe:
    "Couldn't find a recipe in this text. Include its ingredients or directions.",
  tooLong: `That text is too long. Paste one recipe, up to ${TEXT_LIMIT_LABEL}.`,
  tooManyLines: `That text has too many lines. ${LINE_LIMIT_MESSAGE}`,
};

export function PasteImportScreen({
  navigation,
}: RootScreenProps<'PasteImport'>) {
  const paste = usePasteImport();
  return (
    <Screen
      header={
        <TopBar
          title="Paste text"
          leaveKind="close"
          onLeave={navigation.goBack}
        />
      }
      footer={<AppButton label="Continue" onPress={paste.importText} />}>
      <TextField
        label="Recipe text"
        placeholder="The title, ingredients and directions, just as they are"
        multiline
        value={paste.text}
        onChangeText={paste.changeText}
        error={paste.failure ? FAILURE_MESSAGES[paste.failure] : undefined}
        fills
      />
      {paste.importLink && (
        <Banner
          icon="link-variant"
          tone="neutral"
          message="This looks like a link."
          action={{ label: 'Import from this link', onPress: paste.importLink }}
        />
      )}
      <Column gap="xs">
        <AppButton
          variant="outline"
          icon="content-paste"
          label="Paste from clipboard"
          onPress={paste.pasteClipboard}
        />
        <AppButton
          variant="text"
          label="Write one from scratch"
          onPress={paste.startEmptyRecipe}
        />
      </Column>
      {paste.leaveQuestion && (
        <ConfirmSheet
          title="Discard this text?"
          message="It hasn't been saved as a recipe."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          {...paste.leaveQuestion}
        />
      )}
    </Screen>
  );
}
