import type { Meal } from '../../domain/schedule';
import { useCookingActions } from '../../hooks/useCookingActions';
import { ConfirmSheet } from '../modals';

interface CancelMealSheetProps {
  meal: Meal;
  onClose: () => void;
}

export function CancelMealSheet({ meal, onClose }: CancelMealSheetProps) {
  const { cancelMeal } = useCookingActions(meal.id);
  return (
    <ConfirmSheet
      title="Cancel this meal?"
      message="Its timers and reminders stop. It stays in your past meals, so you can cook it another day."
      confirmLabel="Cancel meal"
      cancelLabel="Keep it"
      onConfirm={cancelMeal}
      onClose={onClose}
    />
  );
}
