import type { CookingAction } from '../../domain/cooking';
import type { Meal } from '../../domain/schedule';
import { usePlanChange } from '../../hooks/usePlanChange';
import { PlanChangeSheet } from '../meal/PlanChangeSheet';

interface ServeEarlierSheetProps {
  meal: Meal;
  onClose: () => void;
}

const ACTION: CookingAction = { type: 'serveAtEarliestTime' };

export function ServeEarlierSheet({ meal, onClose }: ServeEarlierSheetProps) {
  const { preview, applyChange } = usePlanChange(meal, ACTION);
  return (
    <PlanChangeSheet
      title="Serve earlier"
      preview={preview}
      onApply={applyChange}
      onClose={onClose}
    />
  );
}
