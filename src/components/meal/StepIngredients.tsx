import { StyleSheet } from 'react-native';

import { findMentionedIngredients } from '../../domain/amount';
import { getScaleFactor, type TimelineEntry } from '../../domain/schedule';
import { Column, Row } from '../layout';
import { IngredientText } from '../recipe/IngredientText';
import { useTheme } from '../../theme';

/** The scaled ingredient lines that the step mentions. */
export function StepIngredients({ step, dish }: TimelineEntry) {
  const borderColor = useTheme().getRecipeColor(dish.color);
  const indexes = findMentionedIngredients(step.text, dish.ingredientTexts);
  if (indexes.length === 0) {
    return null;
  }
  return (
    <Column gap="none" style={[styles.list, { borderColor }]}>
      {indexes.map(index => (
        <Row key={index}>
          <IngredientText
            variant="detail"
            color="secondaryText"
            text={dish.ingredientTexts[index] ?? ''}
            factor={getScaleFactor(dish)}
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: 2, paddingLeft: 10, borderLeftWidth: 2 },
});
