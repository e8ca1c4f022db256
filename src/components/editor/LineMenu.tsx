import { StyleSheet } from 'react-native';

import type { LineReference } from '../../domain/recipe/lines';
import { useLineActions } from '../../hooks/useLineActions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { AppButton } from '../forms';
import { Row } from '../layout';

interface LineMenuProps {
  reference: LineReference;
  index: number;
  isLast: boolean;
  /** Receives the edit to apply once the line's text is saved. */
  onSelect: (applyEdit: () => void) => void;
  onSplit: () => void;
  onDelete: () => void;
}

export function LineMenu({
  reference,
  index,
  isLast,
  onSelect,
  onSplit,
  onDelete,
}: LineMenuProps) {
  const { reorderLine, mergeWithNextLine, transferLine } = useLineActions();
  const isStep = reference.list === 'steps';
  const { isStacked } = useWindowLayout();
  const buttonProps = {
    variant: 'neutral',
    style: isStacked ? styles.fullWidth : styles.halfWidth,
  } as const;
  return (
    <Row wraps align="stretch">
      <AppButton
        {...buttonProps}
        label="Move up"
        isDisabled={index === 0}
        onPress={() => onSelect(() => reorderLine(reference, index - 1))}
      />
      <AppButton
        {...buttonProps}
        label="Move down"
        isDisabled={isLast}
        onPress={() => onSelect(() => reorderLine(reference, index + 1))}
      />
      <AppButton {...buttonProps} label="Split at cursor" onPress={onSplit} />
      <AppButton
        {...buttonProps}
        label="Merge with next"
        isDisabled={isLast}
        onPress={() => onSelect(() => mergeWithNextLine(reference))}
      />
      <AppButton
        {...buttonProps}
        label={isStep ? 'To ingredients' : 'To directions'}
        accessibilityLabel={
          isStep ? 'Move to ingredients' : 'Move to directions'
        }
        onPress={() =>
          onSelect(() =>
            transferLine(reference, isStep ? 'ingredients' : 'steps'),
          )
        }
      />
      <AppButton
        {...buttonProps}
        label="To notes"
        accessibilityLabel="Move to notes"
        onPress={() => onSelect(() => transferLine(reference, 'notes'))}
      />
      <AppButton
        variant="text"
        icon="trash-can-outline"
        label="Delete line"
        onPress={onDelete}
        style={styles.fullWidth}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  halfWidth: { flexGrow: 1, flexBasis: '45%', paddingHorizontal: spacing.xs },
  fullWidth: { width: '100%' },
});
