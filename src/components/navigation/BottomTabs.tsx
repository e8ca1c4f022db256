import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import type { TabRoutes } from '../../navigation/routes';
import { createStylesHook, radii, spacing } from '../../theme';
import { TimerLine } from '../cooking/TimerLine';
import { AppText, Icon, Touchable, type IconName } from '../ui';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Tonight: 'silverware-fork-knife',
  Recipes: 'book-open-page-variant-outline',
  Grocery: 'cart-outline',
  Settings: 'cog-outline',
};

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}>
      <TimerLine />
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name, params }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={key}
              role="tab"
              accessibilityLabel={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}>
              <View style={[styles.indicator, isSelected && styles.selected]}>
                <Icon name={TAB_ICONS[name as keyof TabRoutes]} color={color} />
              </View>
              <AppText
                variant="caption"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={1.4}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    maxWidth: 160,
    paddingVertical: 6,
  },
  indicator: {
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.tint },
}));
