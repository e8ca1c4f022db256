import type { CookingAction } from '../../domain/cooking';
import {
  useCookingActions,
  useUndoableAction,
} from '../../hooks/useCookingActions';
import { useShowToast } from '../../hooks/useToast';
import { IconButton } from '../forms';

interface UndoButtonProps {
  mealId: string;
}

const ACTION_NAMES: Record<CookingAction['type'], string> = {
  startCooking: 'Start cooking',
  startStep: 'Start',
  pauseStep: 'Pause',
  addTime: 'Add time',
  startNextTimer: 'Start next timer',
  completeStep: 'Done',
  skipStep: 'Skip',
  dismissAlarm: 'Stop',
  applyDelay: 'Running late',
  serveAtEarliestTime: 'New dinner time',
  resolveConflicts: 'Fix it',
  resolveConflictsWithDelay: 'Fix it',
};

export function UndoButton({ mealId }: UndoButtonProps) {
  const action = useUndoableAction(mealId);
  const { undoAction } = useCookingActions(mealId);
  const showToast = useShowToast();

  function undoLatestAction() {
    if (action) {
      undoAction();
      showToast({ message: `Undid “${ACTION_NAMES[action.type]}”` });
    }
  }

  return (
    <IconButton
      icon="undo"
      accessibilityLabel="Undo"
      isDisabled={!action}
      onPress={undoLatestAction}
    />
  );
}
