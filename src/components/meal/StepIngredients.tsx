import { StyleSheet } from 'react-native';

import { getScaleFactor, type TimelineEntry } from '../../domain/schedule';
import { useTheme } from '../../theme';
import { Column, Row } from '../layout';
import { IngredientText } from '../recipe/IngredientText';
import { getMentionedLines } from './describeStep';

/** The scaled ingredient lines that the step mentions. */
export function StepIngredients({ step, dish }: TimelineEntry) {
  const borderColor = useTheme().getRecipeColor(dish.color);
  const lines = getMentionedLines({ step, dish });
  if (lines.length === 0) {
    return null;
  }
  return (
    <Column gap="none" style={[styles.list, { borderColor }]}>
      {lines.map((text, index) => (
        <Row key={index}>
          <IngredientText
            variant="detail"
            color="secondaryText"
            text={text}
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
