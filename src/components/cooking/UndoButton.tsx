import type { Meal } from '../../domain/schedule';
import {
  useCookingActions,
  useUndoableAction,
} from '../../hooks/useCookingActions';
import { useShowToast } from '../../hooks/useToast';
import { IconButton } from '../forms';
import { describeAction } from './describeAction';

interface UndoButtonProps {
  meal: Meal;
}

export function UndoButton({ meal }: UndoButtonProps) {
  const action = useUndoableAction(meal.id);
  const { undoAction } = useCookingActions(meal.id);
  const showToast = useShowToast();

  function undoLatestAction() {
    if (action) {
      undoAction();
      showToast({ message: `Undid ${describeAction(action, meal)}` });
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
