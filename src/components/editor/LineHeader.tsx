import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { LineReference } from '../../domain/recipe/lines';
import { useLineActions } from '../../hooks/useLineActions';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { Row } from '../layout';
import { Icon, Touchable } from '../ui';
import { useEditorContext } from './editorContext';

interface LineHeaderProps {
  reference: LineReference;
  index: number;
  accessibilityLabel: string;
  /** The line's visible text. */
  children: ReactNode;
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** A line's text, which opens its sheet, and its drag handle. */
export function LineHeader({
  reference,
  index,
  accessibilityLabel,
  children,
}: LineHeaderProps) {
  const { openSheet } = useEditorContext();
  const { reorderLine } = useLineActions();
  return (
    <Row gap="none" align="flex-start">
      <Touchable
        accessibilityLabel={accessibilityLabel}
        accessibilityHint="Edits this line"
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          reorderLine(
            reference,
            index + (nativeEvent.actionName === 'moveUp' ? -1 : 1),
          )
        }
        onPress={() => openSheet({ type: 'line', reference })}
        style={styles.text}>
        {children}
      </Touchable>
      <Sortable.Handle>
        <View style={styles.handle}>
          <Icon
            name="drag-horizontal-variant"
            size={20}
            color="secondaryText"
          />
        </View>
      </Sortable.Handle>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  handle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xs,
  },
});
