import {
  removeDish,
  setDishServeOffset,
  setDishServings,
} from '../../domain/schedule';
import type { Planner } from '../../hooks/usePlanner';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSheet } from '../../hooks/useSheet';
import { AppButton, LabeledControl, Stepper } from '../forms';
import { Column } from '../layout';
import { formatServeOffset } from '../meal/mealText';
import { Sheet } from '../modals';
import { ServingsStepper } from '../recipe/ServingsStepper';
import { AppText, ListRow } from '../ui';

interface DishSheetProps {
  planner: Planner;
  recipeId: string;
  onClose: () => void;
}

const MAX_SERVE_OFFSET_MIN = 12 * 60;
const SERVE_OFFSET_STEP_MIN = 10;

export function DishSheet({
  planner: { meal, saveMeal },
  recipeId,
  onClose,
}: DishSheetProps) {
  const sheet = useSheet(onClose);
  const { navigate } = useStackNavigation();
  const dish = meal.dishes.find(candidate => candidate.recipeId === recipeId);
  if (!dish) {
    return null;
  }
  return (
    <Sheet
      controller={sheet}
      title={dish.title}
      footer={<AppButton label="Done" onPress={sheet.close} />}>
      {dish.servings !== null && (
        <LabeledControl label="Make">
          <ServingsStepper
            servings={dish.servings}
            onChange={servings =>
              saveMeal(setDishServings(meal, recipeId, servings))
            }
          />
        </LabeledControl>
      )}
      <LabeledControl label="Ready">
        <Stepper
          accessibilityLabel="ready time"
          value={dish.serveOffsetMin}
          min={-MAX_SERVE_OFFSET_MIN}
          max={MAX_SERVE_OFFSET_MIN}
          step={SERVE_OFFSET_STEP_MIN}
          formatValue={formatServeOffset}
          onChange={offsetMin =>
            saveMeal(setDishServeOffset(meal, recipeId, offsetMin))
          }
        />
      </LabeledControl>
      <AppText variant="detail" color="secondaryText">
        Finish a salad earlier, or a dessert later.
      </AppText>
      <Column gap="none">
        <ListRow
          icon="book-open-page-variant-outline"
          title="View recipe"
          onPress={() => sheet.close(() => navigate('Recipe', { recipeId }))}
        />
        <ListRow
          icon="minus-circle-outline"
          title="Remove from meal"
          isDestructive
          trailing={null}
          onPress={() =>
            sheet.close(() => saveMeal(removeDish(meal, recipeId)))
          }
        />
      </Column>
    </Sheet>
  );
}
