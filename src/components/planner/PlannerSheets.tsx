import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { string } from 'yup';

import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { isMealInPlanning } from '../../domain/schedule';
import { useAddToGroceryList } from '../../hooks/useAddToGroceryList';
import { useAlarmPermissions } from '../../hooks/useAlarmPermissions';
import {
  useCookingActions,
  useUndoableAction,
} from '../../hooks/useCookingActions';
import type { Planner } from '../../hooks/usePlanner';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ReplaceItemsSheet } from '../grocery/ReplaceItemsSheet';
import { CancelMealSheet } from '../meal/CancelMealSheet';
import { ResolveConflictsSheet } from '../meal/ResolveConflictsSheet';
import { ConfirmSheet, PromptSheet } from '../modals';
import { AlarmPermissionSheet } from './AlarmPermissionSheet';
import { DishSheet } from './DishSheet';
import { KitchenSheet } from './KitchenSheet';
import { PlannerMenuSheet } from './PlannerMenuSheet';
import type { PlannerSheet } from './plannerSheet';
import { RecipeChoiceSheet } from './RecipeChoiceSheet';

interface PlannerSheetsProps {
  planner: Planner;
  sheet: PlannerSheet | null;
  onChangeSheet: (sheet: PlannerSheet | null) => void;
}

const TITLE_SCHEMA = string()
  .trim()
  .required('Give the meal a name.')
  .max(MAX_TITLE_LENGTH, `Use up to ${MAX_TITLE_LENGTH} characters.`);

/** Displays at most one sheet. The alarm request waits until the cook has none open. */
export function PlannerSheets({
  planner,
  sheet,
  onChangeSheet,
}: PlannerSheetsProps) {
  const { meal } = planner;
  const navigation = useStackNavigation();
  const isFocused = useIsFocused();
  const { isUndetermined } = useAlarmPermissions();
  const { addMeal, replaceQuestion } = useAddToGroceryList();
  const { undoAction } = useCookingActions(meal.id);
  const canUndo =
    useUndoableAction(meal.id) !== undefined && isMealInPlanning(meal);
  const [hasAskedPermission, setHasAskedPermission] = useState(false);
  const onClose = () => onChangeSheet(null);

  switch (sheet?.name) {
    case 'recipes':
      return <RecipeChoiceSheet planner={planner} onClose={onClose} />;
    case 'dish':
      return (
        <DishSheet
          planner={planner}
          recipeId={sheet.recipeId}
          onClose={onClose}
        />
      );
    case 'kitchen':
      return <KitchenSheet planner={planner} onClose={onClose} />;
    case 'conflicts':
      return <ResolveConflictsSheet meal={meal} onClose={onClose} />;
    case 'cancel':
      return <CancelMealSheet meal={meal} onClose={onClose} />;
    case 'menu':
      return (
        <PlannerMenuSheet
          meal={meal}
          onAddGroceries={() => addMeal(meal)}
          onUndo={canUndo ? undoAction : undefined}
          onOpenSheet={onChangeSheet}
          onClose={onClose}
        />
      );
    case 'rename':
      return (
        <PromptSheet
          title="Rename meal"
          label="Meal name"
          initialText={meal.title}
          schema={TITLE_SCHEMA}
          onSubmit={title => planner.saveMeal({ ...meal, title })}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete this meal?"
          message="Its plan, reminders and grocery items are removed. Your recipes stay."
          confirmLabel="Delete"
          onConfirm={() => {
            navigation.goBack();
            planner.deleteMeal();
          }}
          onClose={onClose}
        />
      );
  }
  if (replaceQuestion) {
    return <ReplaceItemsSheet {...replaceQuestion} />;
  }
  const asksPermission =
    meal.state === 'scheduled' &&
    isUndetermined &&
    isFocused &&
    !hasAskedPermission;
  return asksPermission ? (
    <AlarmPermissionSheet onClose={() => setHasAskedPermission(true)} />
  ) : null;
}
