import type { Control } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';

import type { LineList } from '../../domain/recipe/lines';
import type { LineValues } from '../../hooks/useLineForm';
import { FormTextField } from '../forms';

interface LineFieldsProps
  extends Pick<
    TextInputProps,
    'autoFocus' | 'placeholder' | 'onSelectionChange'
  > {
  control: Control<LineValues>;
  list: LineList;
}

export function LineFields({ control, list, ...textProps }: LineFieldsProps) {
  const isStep = list === 'steps';
  return (
    <>
      <FormTextField
        {...textProps}
        control={control}
        name="text"
        label={isStep ? 'Direction' : 'Ingredient'}
        multiline
        autoCapitalize={isStep ? 'sentences' : 'none'}
        style={isStep ? styles.direction : styles.ingredient}
      />
      <FormTextField
        control={control}
        name="heading"
        label="Section heading (optional)"
      />
    </>
  );
}

const styles = StyleSheet.create({
  ingredient: { minHeight: 72 },
  direction: { minHeight: 120 },
});
