import { useImportOptions } from '../../hooks/useImportOptions';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { IllustratedMessage } from '../feedback';
import { AppButton } from '../forms';
import { Column, ScrollPane } from '../layout';
import { ListRow } from '../ui';

interface EmptyLibraryProps {
  /** Lets a sheet close before the import screen opens. */
  onSelect?: (openImport: () => void) => void;
}

export function EmptyLibrary({
  onSelect = openImport => openImport(),
}: EmptyLibraryProps) {
  const { navigate } = useStackNavigation();
  const options = useImportOptions();
  return (
    <ScrollPane>
      <IllustratedMessage
        artwork="recipes"
        title="No recipes yet"
        message="Bring the ones you already cook.">
        <Column gap="none">
          {options.map(({ onSelect: openImport, ...option }) => (
            <ListRow
              key={option.title}
              {...option}
              onPress={() => onSelect(openImport)}
            />
          ))}
        </Column>
        <AppButton
          variant="text"
          label="Restore or move in from another app"
          onPress={() => onSelect(() => navigate('FileImport'))}
        />
      </IllustratedMessage>
    </ScrollPane>
  );
}
