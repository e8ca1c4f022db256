import { useState } from 'react';

import { IconButton } from '../../components/forms';
import { Screen } from '../../components/layout';
import { TimelineLayout } from '../../components/meal/TimelineLayout';
import { TopBar } from '../../components/navigation';
import { ClosedMealSummary } from '../../components/planner/ClosedMealSummary';
import { PlanForm } from '../../components/planner/PlanForm';
import { PlannerFooter } from '../../components/planner/PlannerFooter';
import type { PlannerSheet } from '../../components/planner/plannerSheet';
import { PlannerSheets } from '../../components/planner/PlannerSheets';
import { isMealInPlanning } from '../../domain/schedule';
import { usePlanner } from '../../hooks/usePlanner';
import type { RootScreenProps } from '../../navigation/routes';

export function MealPlannerScreen({
  route,
  navigation,
}: RootScreenProps<'MealPlanner'>) {
  const planner = usePlanner(route.params.mealId, route.params.day);
  const [sheet, setSheet] = useState<PlannerSheet | null>(null);
  const { meal, isStored } = planner;
  const isEditable = isMealInPlanning(meal);

  function openDishOfStep(stepId: string) {
    const recipeId = meal.steps.find(step => step.id === stepId)?.recipeId;
    if (recipeId && isEditable) {
      setSheet({ name: 'dish', recipeId });
    } else if (recipeId) {
      navigation.navigate('Recipe', { recipeId });
    }
  }

  return (
    <Screen
      scrolls={false}
      isSplit
      header={
        <TopBar title={meal.title} onLeave={navigation.goBack}>
          {isStored && (
            <IconButton
              icon="dots-horizontal"
              accessibilityLabel="More"
              onPress={() => setSheet({ name: 'menu' })}
            />
          )}
        </TopBar>
      }
      footer={meal.dishes.length > 0 && <PlannerFooter meal={meal} />}>
      <TimelineLayout meal={meal} onPressStep={openDishOfStep}>
        {isEditable ? (
          <PlanForm planner={planner} onOpenSheet={setSheet} />
        ) : (
          <ClosedMealSummary meal={meal} />
        )}
      </TimelineLayout>
      <PlannerSheets planner={planner} sheet={sheet} onChangeSheet={setSheet} />
    </Screen>
  );
}
