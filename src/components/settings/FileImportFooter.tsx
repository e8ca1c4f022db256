import type { FileImport } from '../../hooks/useFileImport';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { AppButton } from '../forms';
import { EqualColumns } from '../layout';
import { describeAdditions } from './transferText';

interface FileImportFooterProps {
  fileImport: FileImport;
}

export function FileImportFooter({ fileImport }: FileImportFooterProps) {
  const { navigate } = useStackNavigation();
  const { state, chooseFile, confirmImport, discardPreview, cancelTask } =
    fileImport;
  const anotherFileButton = (
    <AppButton label="Choose another file" onPress={chooseFile} />
  );

  switch (state.name) {
    case 'idle':
    case 'picking':
      return (
        <AppButton
          label="Choose a file"
          icon="folder-open-outline"
          isBusy={state.name === 'picking'}
          onPress={chooseFile}
        />
      );
    case 'reading':
    case 'adding':
      return (
        <AppButton variant="outline" label="Cancel" onPress={cancelTask} />
      );
    case 'refused':
      return anotherFileButton;
    case 'preview':
      return describeAdditions(state.preview) ? (
        <EqualColumns>
          <AppButton
            variant="outline"
            label="Cancel"
            onPress={discardPreview}
          />
          <AppButton
            label="Add all"
            onPress={() => confirmImport(state.preview)}
          />
        </EqualColumns>
      ) : (
        anotherFileButton
      );
    case 'result':
      return (
        <EqualColumns>
          <AppButton
            variant="outline"
            label="Choose a file"
            onPress={chooseFile}
          />
          <AppButton
            label="View recipes"
            onPress={() =>
              navigate('Tabs', { screen: 'Recipes' }, { pop: true })
            }
          />
        </EqualColumns>
      );
  }
}
