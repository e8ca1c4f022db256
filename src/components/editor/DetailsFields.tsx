import { StyleSheet } from 'react-native';

import type { Recipe } from '../../domain/recipe/types';
import { useRecipeActions } from '../../hooks/useRecipeActions';
import type { RecipeDetailsControl } from '../../hooks/useRecipeDetailsForm';
import { FONT_FAMILIES } from '../../theme';
import { AppButton, FormTextField } from '../forms';
import { Column, Row } from '../layout';
import { useWindowLayout } from '../../hooks/useWindowLayout';

interface DetailsFieldsProps {
  recipe: Recipe;
  control: RecipeDetailsControl;
}

export function DetailsFields({ recipe, control }: DetailsFieldsProps) {
  const { openSource } = useRecipeActions(recipe);
  const { isStacked } = useWindowLayout();
  const Fields = isStacked ? Column : Row;
  return (
    <Column>
      <Fields align={isStacked ? 'stretch' : 'flex-start'}>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          autoCapitalize="words"
          returnKeyType="done"
          containerStyle={!isStacked && styles.titleField}
          style={styles.title}
        />
        <FormTextField
          control={control}
          name="servings"
          label="Servings"
          keyboardType="number-pad"
          containerStyle={!isStacked && styles.servingsField}
        />
      </Fields>
      {openSource && (
        <AppButton
          variant="neutral"
          icon={recipe.isVideoSource ? 'play-circle-outline' : 'open-in-new'}
          label={recipe.isVideoSource ? 'Open video' : 'Open page'}
          onPress={openSource}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleField: { flex: 3 },
  servingsField: { flex: 1 },
  title: { fontFamily: FONT_FAMILIES.semibold },
});
