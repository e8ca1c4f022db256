import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_COLORS } from '../../domain/recipe/colors';
import { useEditRecipe } from '../../hooks/useEditorDraft';
import { radii, SWATCHES, TOUCH_TARGET_SIZE, useTheme } from '../../theme';
import { Column, Row, SectionTitle } from '../layout';
import { Icon, Touchable } from '../ui';
import { useEditorContext } from './editorContext';

export const ColorPicker = memo(() => {
  const { getRecipeColor } = useTheme();
  const selectedColor = useEditorContext().color;
  const editRecipe = useEditRecipe();
  return (
    <Column>
      <SectionTitle title="Color" />
      <Row role="radiogroup" aria-label="Color" wraps>
        {RECIPE_COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            accessibilityLabel={SWATCHES[color].name}
            aria-checked={color === selectedColor}
            onPress={() => editRecipe(recipe => ({ ...recipe, color }))}
            style={styles.button}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: getRecipeColor(color) },
              ]}>
              {color === selectedColor && (
                <Icon name="check-bold" color="onPrimary" />
              )}
            </View>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: '22%' },
  swatch: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
