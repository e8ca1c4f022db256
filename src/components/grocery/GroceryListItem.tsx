import { memo } from 'react';

import { formatList } from '../../domain/format';
import { getRowText, type GroceryRow } from '../../domain/grocery';
import { useGroceryActions } from '../../hooks/useGroceryActions';
import { createStylesHook, spacing } from '../../theme';
import { Checkbox, IconButton } from '../forms';
import { Column, Row } from '../layout';
import { AppText, Badge, HighlightedText } from '../ui';
import type { OpenGrocerySheet } from './grocerySheet';

interface GroceryListItemProps {
  row: GroceryRow;
  showsRecipes: boolean;
  onOpenSheet: OpenGrocerySheet;
}

// Regrouping creates new row objects after every change, so rows are compared by value.
const arePropsEqual = (
  previous: GroceryListItemProps,
  next: GroceryListItemProps,
) =>
  previous.showsRecipes === next.showsRecipes &&
  previous.onOpenSheet === next.onOpenSheet &&
  JSON.stringify(previous.row) === JSON.stringify(next.row);

function GroceryListItemView({
  row,
  showsRecipes,
  onOpenSheet,
}: GroceryListItemProps) {
  const styles = useStyles();
  const { setRowChecked } = useGroceryActions();
  const text = getRowText(row);
  const checkedNote = row.checkedText && `already have ${row.checkedText}`;
  const recipeTitles = showsRecipes ? row.recipeTitles : [];
  const label = [
    text,
    row.isUnscaled && 'not scaled',
    checkedNote,
    recipeTitles.length > 0 && `for ${formatList(recipeTitles)}`,
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <Row gap="none" style={styles.row}>
      <Checkbox
        accessibilityLabel={label}
        isChecked={row.checked}
        onChange={checked => setRowChecked(row, checked)}
        style={styles.checkbox}>
        <Column gap="none" fills>
          <HighlightedText
            segments={row.segments}
            color={row.checked ? 'secondaryText' : 'text'}
            style={row.checked && styles.struck}
          />
          {checkedNote ? (
            <AppText variant="detail" color="success">
              {checkedNote}
            </AppText>
          ) : null}
          {recipeTitles.length > 0 && (
            <AppText variant="caption" color="secondaryText">
              {recipeTitles.join(' · ')}
            </AppText>
          )}
          {row.isUnscaled && (
            <Row style={styles.badge}>
              <Badge label="not scaled" tone="warning" />
            </Row>
          )}
        </Column>
      </Checkbox>
      <IconButton
        icon="pencil-outline"
        color="secondaryText"
        accessibilityLabel={`Edit ${text}`}
        onPress={() => onOpenSheet({ name: 'edit', row })}
      />
    </Row>
  );
}

export const GroceryListItem = memo(GroceryListItemView, arePropsEqual);

const useStyles = createStylesHook(colors => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  checkbox: { flex: 1, paddingVertical: spacing.sm },
  struck: { textDecorationLine: 'line-through' },
  badge: { marginTop: spacing.xs },
}));
