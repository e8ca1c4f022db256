import { formatCount } from '../../domain/format';
import { MAX_DISH_COUNTS } from '../../domain/limits';
import { getServeTime, setServeAt } from '../../domain/schedule';
import type { Planner } from '../../hooks/usePlanner';
import { IllustratedMessage } from '../feedback';
import { AppButton, SegmentedControl } from '../forms';
import { Column, SectionTitle } from '../layout';
import { ConflictBanners } from '../meal/ConflictBanners';
import { MealChart } from '../meal/MealChart';
import { formatDishCount } from '../meal/mealText';
import { PrepTip } from '../meal/PrepTip';
import { ListRow } from '../ui';
import type { PlannerSheet } from './plannerSheet';
import { PlanNotices } from './PlanNotices';
import { ServeTimeFields } from './ServeTimeFields';

interface PlanFormProps {
  planner: Planner;
  onOpenSheet: (sheet: PlannerSheet) => void;
}

const MODE_OPTIONS = [
  { value: 'dinner', label: `Dinner · up to ${MAX_DISH_COUNTS.dinner}` },
  { value: 'holiday', label: `Holiday · up to ${MAX_DISH_COUNTS.holiday}` },
] as const;

export function PlanForm({ planner, onOpenSheet }: PlanFormProps) {
  const { meal, saveMeal, changeMode } = planner;
  const pickRecipes = () => onOpenSheet({ name: 'recipes' });
  return (
    <Column>
      <PrepTip meal={meal} />
      <ServeTimeFields
        serveTime={getServeTime(meal)}
        onChange={serveAt => saveMeal(setServeAt(meal, serveAt))}
      />
      <SegmentedControl
        accessibilityLabel="Kind of meal"
        options={MODE_OPTIONS}
        value={meal.mode}
        onChange={changeMode}
      />
      {meal.dishes.length === 0 ? (
        <IllustratedMessage
          artwork="dinner"
          title="What's for dinner?"
          message="Pick the dishes, and each one is timed to finish together.">
          <AppButton icon="plus" label="Add recipes" onPress={pickRecipes} />
        </IllustratedMessage>
      ) : (
        <>
          <PlanNotices planner={planner} />
          <SectionTitle title={formatDishCount(meal)}>
            <AppButton
              variant="text"
              label="Edit dishes"
              onPress={pickRecipes}
            />
          </SectionTitle>
          <MealChart
            meal={meal}
            onPressDish={recipeId => onOpenSheet({ name: 'dish', recipeId })}
          />

          <ConflictBanners
            meal={meal}
            onResolve={() => onOpenSheet({ name: 'conflicts' })}
          />
          <ListRow
            icon="chef-hat"
            iconTone="neutral"
            title="Your kitchen"
            description={`${formatCount(
              meal.cookCount,
              'cook',
            )} · ${formatCount(meal.ovenCount, 'oven')}`}
            onPress={() => onOpenSheet({ name: 'kitchen' })}
          />
        </>
      )}
    </Column>
  );
}
