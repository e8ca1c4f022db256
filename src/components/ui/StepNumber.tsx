import { StyleSheet, View } from 'react-native';

import type { RecipeColor } from '../../domain/recipe/colors';
import { radii, useTheme } from '../../theme';
import { AppText } from './AppText';

interface StepNumberProps {
  number: number;
  color: RecipeColor;
}

export function StepNumber({ number, color }: StepNumberProps) {
  const backgroundColor = useTheme().getRecipeColor(color);
  return (
    <View style={[styles.circle, { backgroundColor }]}>
      <AppText
        variant="detail"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={1.4}
        isTabular>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
