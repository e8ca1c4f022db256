import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Ingredient } from '../../domain/recipe/types';
import { useLineActions } from '../../hooks/useLineActions';
import { spacing } from '../../theme';
import { AppText, Card } from '../ui';
import { CheckDetails } from './CheckDetails';
import { LineHeader } from './LineHeader';

interface IngredientRowProps {
  ingredient: Ingredient;
  index: number;
}

export const IngredientRow = memo(
  ({ ingredient, index }: IngredientRowProps) => {
    const { confirmIngredient } = useLineActions();
    const { id, text, checkFlag } = ingredient;
    const reference = { list: 'ingredients', id } as const;
    const header = (
      <LineHeader reference={reference} index={index} accessibilityLabel={text}>
        <AppText>{text}</AppText>
      </LineHeader>
    );
    return checkFlag ? (
      <Card tone="warning" style={styles.card}>
        {header}
        <CheckDetails
          line={ingredient}
          reference={reference}
          onConfirm={() => confirmIngredient(id)}
        />
      </Card>
    ) : (
      header
    );
  },
);

const styles = StyleSheet.create({
  card: { marginVertical: spacing.xs, paddingTop: spacing.xs },
});
