import { StyleSheet } from 'react-native';

import type { GroceryRow } from '../../domain/grocery';
import { useGroceryActions } from '../../hooks/useGroceryActions';
import { useGroceryGrouping } from '../../hooks/useGroceryList';
import { spacing } from '../../theme';
import { AppButton, SegmentedControl } from '../forms';
import { Column, Row } from '../layout';
import { AppText, ProgressBar } from '../ui';
import { formatRemainingCount } from './remainingText';

interface GroceryToolbarProps {
  rows: readonly GroceryRow[];
}

const GROUPING_OPTIONS = [
  { value: 'aisle', label: 'By aisle' },
  { value: 'recipe', label: 'By recipe' },
] as const;

export function GroceryToolbar({ rows }: GroceryToolbarProps) {
  const { grouping, setGrouping } = useGroceryGrouping();
  const { clearChecked } = useGroceryActions();
  const checkedCount = rows.filter(row => row.checked).length;
  const hasCheckedItems = rows.some(row => row.checked || row.checkedText);
  return (
    <Column gap="none">
      <SegmentedControl
        accessibilityLabel="Grouping"
        options={GROUPING_OPTIONS}
        value={grouping}
        onChange={setGrouping}
      />
      <Row gap="none" isSpread wraps style={styles.summary}>
        <AppText
          variant="detail"
          weight="semibold"
          color={checkedCount === rows.length ? 'success' : 'text'}
          isTabular>
          {formatRemainingCount(rows)}
        </AppText>
        {/* Disabled instead of hidden, so that the first check does not move the rows. */}
        <AppButton
          variant="text"
          label="Clear checked"
          isDisabled={!hasCheckedItems}
          onPress={clearChecked}
        />
      </Row>
      <ProgressBar
        accessibilityLabel="Items checked off"
        fraction={checkedCount / rows.length}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { marginTop: spacing.xs },
});
