import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps
  extends Omit<TouchableProps, 'children' | 'accessibilityLabel'> {
  title: string;
  description?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon circle. */
  leading?: ReactNode;
  /** Replaces the chevron; null displays nothing. It must not be a control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  iconTone,
  leading,
  trailing = <Icon name="chevron-right" color="secondaryText" />,
  isDestructive,
  style,
  ...touchableProps
}: ListRowProps) {
  // Large text needs the width more than the decoration does.
  const { isStacked } = useWindowLayout();
  return (
    <Touchable
      accessibilityLabel={description ? `${title}, ${description}` : title}
      {...touchableProps}
      style={[styles.row, style]}>
      {!isStacked &&
        (leading ?? (icon && <IconCircle name={icon} tone={iconTone} />))}
      <View style={styles.text}>
        <AppText weight="medium" color={isDestructive ? 'primary' : 'text'}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="detail" color="secondaryText">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
