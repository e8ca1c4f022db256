import { memo } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

import type { Ingredient } from '../../domain/recipe/types';
import { AppButton } from '../forms';
import { Column, SectionTitle } from '../layout';
import { useEditorContext } from './editorContext';
import { IngredientRow } from './IngredientRow';
import { SortableLines } from './SortableLines';

interface IngredientsSectionProps {
  ingredients: Ingredient[];
  scrollRef: AnimatedRef<ScrollView>;
}

export const IngredientsSection = memo(
  ({ ingredients, scrollRef }: IngredientsSectionProps) => {
    const { openSheet } = useEditorContext();
    return (
      <Column>
        <SectionTitle title="Ingredients" />
        <SortableLines
          list="ingredients"
          lines={ingredients}
          rowGap={0}
          scrollRef={scrollRef}
          renderLine={(ingredient, index) => (
            <IngredientRow ingredient={ingredient} index={index} />
          )}
        />
        <AppButton
          variant="neutral"
          icon="plus"
          label="Add ingredient"
          onPress={() => openSheet({ type: 'newLine', list: 'ingredients' })}
        />
      </Column>
    );
  },
);
