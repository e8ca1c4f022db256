import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { getScaleFactor, type Meal } from '../../domain/schedule';
import { usePrepChecklist } from '../../hooks/usePrepChecklist';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../theme';
import { IllustratedMessage } from '../feedback';
import { Checkbox } from '../forms';
import { Sheet } from '../modals';
import { describeIngredient, IngredientText } from '../recipe/IngredientText';
import { DishText } from './DishText';

interface PrepChecklistSheetProps {
  meal: Meal;
  onClose: () => void;
}

export function PrepChecklistSheet({ meal, onClose }: PrepChecklistSheetProps) {
  const sheet = useSheet(onClose);
  const { isChecked, setChecked } = usePrepChecklist(meal.id);
  const lines = meal.dishes.flatMap(dish =>
    dish.ingredientTexts.map((text, index) => ({
      key: `${dish.recipeId}:${index}`,
      dish,
      text,
      isFirst: index === 0,
    })),
  );
  return (
    <Sheet controller={sheet} title="Prep ingredients" holdsList>
      <FlashList
        data={lines}
        keyExtractor={line => line.key}
        ListEmptyComponent={
          <IllustratedMessage
            artwork="groceries"
            title="Nothing to prep yet"
            message="Each dish's ingredients are listed here."
          />
        }
        renderItem={({ item: { key, dish, text, isFirst } }) => (
          <>
            {isFirst && (
              <DishText
                role="heading"
                variant="body"
                color={dish.color}
                style={styles.dishTitle}>
                {dish.title}
              </DishText>
            )}
            <Checkbox
              accessibilityLabel={describeIngredient(
                text,
                getScaleFactor(dish),
              )}
              isChecked={isChecked(key)}
              onChange={value => setChecked(key, value)}>
              <IngredientText
                text={text}
                factor={getScaleFactor(dish)}
                color={isChecked(key) ? 'secondaryText' : 'text'}
              />
            </Checkbox>
          </>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ dishTitle: { marginTop: spacing.md } });
