import { getProgress } from '../../domain/cooking';
import { formatCount } from '../../domain/format';
import type { Meal } from '../../domain/schedule';
import { useCookingActions } from '../../hooks/useCookingActions';
import { ConfirmSheet } from '../modals';

interface FinishMealSheetProps {
  meal: Meal;
  onClose: () => void;
}

export function FinishMealSheet({ meal, onClose }: FinishMealSheetProps) {
  const { dispatchAction } = useCookingActions(meal.id);
  const { completedCount, totalCount } = getProgress(meal);
  return (
    <ConfirmSheet
      title="Is everything ready?"
      message={`This stops every timer and skips the ${formatCount(
        totalCount - completedCount,
        'step',
      )} left.`}
      confirmLabel="Finish meal"
      cancelLabel="Not yet"
      onConfirm={() => dispatchAction({ type: 'finishMeal' })}
      onClose={onClose}
    />
  );
}
