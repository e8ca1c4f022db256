import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Recipe } from '../../domain/recipe/types';
import type { RecipeDetailsControl } from '../../hooks/useRecipeDetailsForm';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { FONT_FAMILIES } from '../../theme';
import { FormTextField } from '../forms';
import { Column, Row } from '../layout';
import { SourceLinkButton } from '../recipe/SourceLinkButton';

interface DetailsFieldsProps {
  recipe: Recipe;
  control: RecipeDetailsControl;
}

const MAX_ONE_LINE_TITLE_LENGTH = 24;

export function DetailsFields({ recipe, control }: DetailsFieldsProps) {
  const { isStacked } = useWindowLayout();
  // Decided once, because changing `multiline` would drop the focus while typing.
  const [isTitleLong] = useState(
    recipe.title.length > MAX_ONE_LINE_TITLE_LENGTH,
  );
  const isColumn = isStacked || isTitleLong;
  const Fields = isColumn ? Column : Row;
  return (
    <Column>
      <Fields align={isColumn ? 'stretch' : 'flex-start'}>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          autoCapitalize="words"
          multiline={isColumn}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          containerStyle={!isColumn && styles.titleField}
          style={[styles.title, isColumn && styles.wrappedTitle]}
        />
        <FormTextField
          control={control}
          name="servings"
          label="Servings"
          keyboardType="number-pad"
          containerStyle={!isColumn && styles.servingsField}
        />
      </Fields>
      <SourceLinkButton recipe={recipe} />
    </Column>
  );
}

const styles = StyleSheet.create({
  titleField: { flex: 3 },
  servingsField: { flex: 1 },
  wrappedTitle: { minHeight: 72 },
  title: { fontFamily: FONT_FAMILIES.semibold },
});
