import { StyleSheet } from 'react-native';

import type { GroceryRow, GrocerySection } from '../../domain/grocery';
import { useGroceryActions } from '../../hooks/useGroceryActions';
import {
  useGroceryGrouping,
  useGrocerySections,
} from '../../hooks/useGroceryList';
import { spacing } from '../../theme';
import { IllustratedMessage } from '../feedback';
import { AppButton } from '../forms';
import { PaneList, ScrollPane } from '../layout';
import { GroceryListItem } from './GroceryListItem';
import { GrocerySectionHeader } from './GrocerySectionHeader';
import type { OpenGrocerySheet } from './grocerySheet';
import { GroceryToolbar } from './GroceryToolbar';

interface GroceryListProps {
  onOpenSheet: OpenGrocerySheet;
}

type ListEntry = GrocerySection | GroceryRow;

const isSection = (entry: ListEntry): entry is GrocerySection =>
  'rows' in entry;

export function GroceryList({ onOpenSheet }: GroceryListProps) {
  const sections = useGrocerySections();
  const { grouping } = useGroceryGrouping();
  const { clearList } = useGroceryActions();

  if (sections.length === 0) {
    return (
      <ScrollPane>
        <IllustratedMessage
          artwork="groceries"
          title="Add recipes to build a list."
          message="Pick a recipe or a planned meal, or type an item. Matching ingredients are added up and sorted by aisle.">
          <AppButton
            variant="outline"
            label="Pick a recipe or meal"
            onPress={() => onOpenSheet({ name: 'sources' })}
          />
        </IllustratedMessage>
      </ScrollPane>
    );
  }
  return (
    <PaneList<ListEntry>
      data={sections.flatMap(section => [section, ...section.rows])}
      keyExtractor={entry => entry.key}
      getItemType={entry => (isSection(entry) ? 'section' : 'row')}
      renderItem={({ item }) =>
        isSection(item) ? (
          <GrocerySectionHeader section={item} />
        ) : (
          <GroceryListItem
            row={item}
            showsRecipes={grouping === 'aisle'}
            onOpenSheet={onOpenSheet}
          />
        )
      }
      ListHeaderComponent={
        <GroceryToolbar rows={sections.flatMap(section => section.rows)} />
      }
      ListFooterComponent={
        <AppButton
          variant="text"
          icon="trash-can-outline"
          label="Clear the whole list"
          onPress={clearList}
          style={styles.footer}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // The bottom margin lets the last row scroll clear of a toast.
  footer: { marginTop: spacing.md, marginBottom: spacing.xxl },
});
