import type { Recipe } from '../../domain/recipe/types';
import { useRecipeServings } from '../../hooks/useRecipeActions';
import { useSheet } from '../../hooks/useSheet';
import { AppButton, LabeledControl } from '../forms';
import { Column, Row } from '../layout';
import { Sheet } from '../modals';
import { IngredientText } from '../recipe/IngredientText';
import { ServingsStepper } from '../recipe/ServingsStepper';

interface GroceryServingsSheetProps {
  recipe: Recipe;
  /** Runs after the sheet has closed. */
  onAdd: (servings: number | null) => void;
  onClose: () => void;
}

export function GroceryServingsSheet({
  recipe,
  onAdd,
  onClose,
}: GroceryServingsSheetProps) {
  const sheet = useSheet(onClose);
  const { servings, factor, setServings } = useRecipeServings(recipe);
  return (
    <Sheet
      controller={sheet}
      title={recipe.title}
      footer={
        <AppButton
          label="Add to list"
          onPress={() => sheet.close(() => onAdd(servings))}
        />
      }>
      {servings !== null && (
        <LabeledControl label="Shop for">
          <ServingsStepper servings={servings} onChange={setServings} />
        </LabeledControl>
      )}
      <Column>
        {recipe.ingredients.map(({ id, text }) => (
          <Row key={id}>
            <IngredientText text={text} factor={factor} />
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}
