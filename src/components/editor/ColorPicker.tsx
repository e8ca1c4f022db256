import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_COLORS } from '../../domain/recipe/colors';
import { useEditRecipe } from '../../hooks/useEditorDraft';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import {
  radii,
  spacing,
  SWATCHES,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { Column, Row, SectionTitle } from '../layout';
import { AppText, Icon, Touchable } from '../ui';
import { useEditorContext } from './editorContext';

export const ColorPicker = memo(() => {
  const { getRecipeColor } = useTheme();
  const selectedColor = useEditorContext().color;
  const { isStacked } = useWindowLayout();
  const editRecipe = useEditRecipe();
  return (
    <Column>
      <SectionTitle title="Color" />
      <Row role="radiogroup" aria-label="Color" gap="none" wraps>
        {RECIPE_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            accessibilityLabel={SWATCHES[color].name}
            aria-checked={color === selectedColor}
            onPress={() => editRecipe(recipe => ({ ...recipe, color }))}
            style={[styles.button, isStacked && styles.wideButton]}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: getRecipeColor(color) },
              ]}>
              {color === selectedColor && (
                <Icon name="check-bold" color="onPrimary" />
              )}
            </View>
            <AppText variant="caption" color="secondaryText">
              {SWATCHES[color].name}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  button: {
    width: '25%',
    paddingVertical: spacing.xs,
    alignItems: 'center',
    gap: spacing.xs,
  },
  wideButton: { width: '50%' },
  swatch: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
