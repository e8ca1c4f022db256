import { useGrocerySharing } from '../../hooks/useGroceryList';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { AppButton, IconButton } from '../forms';
import { PaneHeader, Row } from '../layout';
import { TabHeader } from '../navigation';
import { NewItemField } from './NewItemField';

interface GroceryHeaderProps {
  onAdd: () => void;
}

const ADD_LABEL = 'Add a recipe or meal';

export function GroceryHeader({ onAdd }: GroceryHeaderProps) {
  const { canShare, shareList } = useGrocerySharing();
  const { isStacked } = useWindowLayout();
  return (
    <PaneHeader>
      <TabHeader title="Grocery">
        <Row gap={isStacked ? 'none' : 'xs'}>
          {canShare && (
            <IconButton
              icon="share-variant-outline"
              accessibilityLabel="Share"
              onPress={shareList}
            />
          )}
          {isStacked ? (
            <IconButton
              icon="plus"
              color="primary"
              accessibilityLabel={ADD_LABEL}
              onPress={onAdd}
            />
          ) : (
            <AppButton
              label="Add"
              icon="plus"
              accessibilityLabel={ADD_LABEL}
              onPress={onAdd}
            />
          )}
        </Row>
      </TabHeader>
      <NewItemField />
    </PaneHeader>
  );
}
