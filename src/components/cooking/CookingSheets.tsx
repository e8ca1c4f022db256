import { getTimeline, type Meal } from '../../domain/schedule';
import { CancelMealSheet } from '../meal/CancelMealSheet';
import { PrepChecklistSheet } from '../meal/PrepChecklistSheet';
import { ResolveConflictsSheet } from '../meal/ResolveConflictsSheet';
import { CheckFoodSheet } from './CheckFoodSheet';
import { CookingMenuSheet } from './CookingMenuSheet';
import type { CookingSheet } from './cookingSheet';
import { DelaySheet } from './DelaySheet';
import { FinishMealSheet } from './FinishMealSheet';
import { ServeEarlierSheet } from './ServeEarlierSheet';
import { StepSheet } from './StepSheet';

interface CookingSheetsProps {
  meal: Meal;
  sheet: CookingSheet;
  onChangeSheet: (sheet: CookingSheet | null) => void;
}

export function CookingSheets({
  meal,
  sheet,
  onChangeSheet,
}: CookingSheetsProps) {
  const onClose = () => onChangeSheet(null);
  switch (sheet.name) {
    case 'menu':
      return (
        <CookingMenuSheet
          meal={meal}
          onOpenSheet={onChangeSheet}
          onClose={onClose}
        />
      );
    case 'delay':
      return <DelaySheet meal={meal} onClose={onClose} />;
    case 'earlier':
      return <ServeEarlierSheet meal={meal} onClose={onClose} />;
    case 'conflicts':
      return <ResolveConflictsSheet meal={meal} onClose={onClose} />;
    case 'ingredients':
      return <PrepChecklistSheet meal={meal} onClose={onClose} />;
    case 'finish':
      return <FinishMealSheet meal={meal} onClose={onClose} />;
    case 'cancel':
      return <CancelMealSheet meal={meal} onClose={onClose} />;
  }
  const { name, stepId } = sheet;
  const entry = getTimeline(meal).find(({ step }) => step.id === stepId);
  if (!entry) {
    return null;
  }
  return name === 'check' ? (
    <CheckFoodSheet {...entry} mealId={meal.id} onClose={onClose} />
  ) : (
    <StepSheet
      {...entry}
      mealId={meal.id}
      onDone={() => onChangeSheet({ name: 'check', stepId })}
      onClose={onClose}
    />
  );
}
