import { StyleSheet } from 'react-native';

import { formatCount } from '../../domain/format';
import type { Line } from '../../domain/recipe/lines';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppButton } from '../forms';
import { EqualColumns } from '../layout';
import { AppText, Icon, Touchable } from '../ui';

interface EditorFooterProps {
  checkLines: readonly Line[];
  unconfirmedSteps: readonly Line[];
  canSave: boolean;
  onShowNext: (lines: readonly Line[]) => void;
  onSave: () => void;
}

export function EditorFooter({
  checkLines,
  unconfirmedSteps,
  canSave,
  onShowNext,
  onSave,
}: EditorFooterProps) {
  const hasCheckLines = checkLines.length > 0;
  const lines = hasCheckLines ? checkLines : unconfirmedSteps;
  const color = hasCheckLines ? 'warning' : 'secondaryText';
  const label = hasCheckLines
    ? `${formatCount(lines.length, 'line')} to check`
    : `${formatCount(lines.length, 'time')} to confirm`;
  return (
    <EqualColumns>
      {lines.length > 0 && (
        <Touchable
          accessibilityLabel={label}
          onPress={() => onShowNext(lines)}
          style={styles.link}>
          <AppText
            variant="detail"
            weight="semibold"
            color={color}
            maxFontSizeMultiplier={1.5}>
            {label}
          </AppText>
          <Icon name="arrow-right" size={16} color={color} />
        </Touchable>
      )}
      <AppButton label="Save" isDisabled={!canSave} onPress={onSave} />
    </EqualColumns>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
});
