import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import type { Recipe } from '../../domain/recipe/types';
import {
  createStylesHook,
  MAX_CONTENT_WIDTH,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../theme';
import { DishPicture } from './DishPicture';

interface RecipeHeroLayoutProps {
  recipe: Recipe;
  /** The height of the status bar when the hero extends under it. */
  topInset: number;
  /** Stays at the top, on a bar that fades in as the hero scrolls away. */
  toolbar: ReactNode;
  children: ReactNode;
}

const HERO_HEIGHT = 200;
const FADE_RANGE = [80, 112];

export function RecipeHeroLayout({
  recipe,
  topInset,
  toolbar,
  children,
}: RecipeHeroLayoutProps) {
  const styles = useStyles();
  const [scrollY] = useState(() => new Animated.Value(0));
  const opacity = scrollY.interpolate({
    inputRange: FADE_RANGE,
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });
  return (
    <View style={styles.fill}>
      <View
        pointerEvents="box-none"
        style={[styles.toolbar, { paddingTop: topInset + spacing.xs }]}>
        <Animated.View
          pointerEvents="none"
          style={[
            StyleSheet.absoluteFill,
            { opacity, backgroundColor: recipe.color },
          ]}
        />
        {toolbar}
      </View>
      <Animated.ScrollView
        bounces={false}
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { y: scrollY } } }],
          { useNativeDriver: true },
        )}>
        <DishPicture
          dish={recipe}
          iconSize={88}
          style={{ height: HERO_HEIGHT + topInset, paddingTop: topInset }}
        />
        <View style={styles.panel}>
          <View style={styles.content}>{children}</View>
        </View>
      </Animated.ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    width: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingBottom: spacing.sm,
  },
  panel: {
    alignItems: 'center',
    marginTop: -radii.panel,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    backgroundColor: colors.background,
  },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
}));
