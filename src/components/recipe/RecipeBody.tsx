import { StyleSheet } from 'react-native';

import { segmentStepText } from '../../domain/amount';
import { needsReview } from '../../domain/recipe/needsReview';
import type { Recipe } from '../../domain/recipe/types';
import {
  useRecipeActions,
  useRecipeServings,
} from '../../hooks/useRecipeActions';
import { useTheme } from '../../theme';
import { Banner } from '../feedback';
import { Column, Row, SectionTitle } from '../layout';
import { AppText, HighlightedText, StepNumber } from '../ui';
import { IngredientText } from './IngredientText';
import { SectionedLines } from './SectionedLines';
import { ServingsStepper } from './ServingsStepper';
import { SourceLinkButton } from './SourceLinkButton';
import { TimeTiles } from './TimeTiles';

interface RecipeBodyProps {
  recipe: Recipe;
}

export function RecipeBody({ recipe }: RecipeBodyProps) {
  const bulletStyle = { color: useTheme().getRecipeColor(recipe.color) };
  const { servings, factor, setServings } = useRecipeServings(recipe);
  const { reviewRecipe } = useRecipeActions(recipe);
  const ingredientTexts = recipe.ingredients.map(ingredient => ingredient.text);
  return (
    <Column gap="md">
      <AppText role="heading" variant="title">
        {recipe.title}
      </AppText>
      {recipe.steps.length > 0 && <TimeTiles steps={recipe.steps} />}
      {needsReview(recipe) && (
        <Banner
          icon="timer-alert-outline"
          title="Needs review."
          message={
            recipe.steps.length > 0
              ? "Confirm each step's time before you cook."
              : 'Add its directions to time it.'
          }
          action={{ label: 'Review', onPress: reviewRecipe }}
        />
      )}
      <SourceLinkButton recipe={recipe} />
      <SectionTitle title="Ingredients">
        {servings !== null && (
          <ServingsStepper servings={servings} onChange={setServings} />
        )}
      </SectionTitle>
      <Column>
        {recipe.ingredients.length === 0 && (
          <AppText color="secondaryText">None listed.</AppText>
        )}
        <SectionedLines
          lines={recipe.ingredients}
          renderLine={({ text }) => (
            <Row align="flex-start">
              <AppText aria-hidden weight="bold" style={bulletStyle}>
                •
              </AppText>
              <IngredientText text={text} factor={factor} />
            </Row>
          )}
        />
      </Column>
      <SectionTitle title="Directions" />
      {recipe.steps.length === 0 && (
        <AppText color="secondaryText">None listed.</AppText>
      )}
      <SectionedLines
        lines={recipe.steps}
        renderLine={({ text }, index) => (
          <Row accessible align="flex-start" style={styles.step}>
            <StepNumber number={index + 1} color={recipe.color} />
            <HighlightedText
              fills
              segments={segmentStepText(text, ingredientTexts, factor)}
              isScaled={factor !== 1}
              style={styles.stepText}
            />
          </Row>
        )}
      />
      {recipe.notes !== '' && (
        <Column>
          <SectionTitle title="Notes" />
          <AppText selectable color="secondaryText">
            {recipe.notes}
          </AppText>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { gap: 12 },
  stepText: { paddingTop: 4 },
});
