import { isMealClosed, type Meal } from '../../domain/schedule';

import { useMealActions } from '../../hooks/useMealActions';
import { MenuSheet, type MenuItem } from '../modals';
import type { PlannerSheet } from './plannerSheet';

interface PlannerMenuSheetProps {
  meal: Meal;
  onAddGroceries: () => void;
  onUndo?: () => void;
  onOpenSheet: (sheet: PlannerSheet) => void;
  onClose: () => void;
}

export function PlannerMenuSheet({
  meal,
  onAddGroceries,
  onUndo,
  onOpenSheet,
  onClose,
}: PlannerMenuSheetProps) {
  const { shareTimeline } = useMealActions(meal);
  const hasDishes = meal.dishes.length > 0;
  const items: (MenuItem | false)[] = [
    {
      title: 'Rename',
      icon: 'pencil-outline',
      onSelect: () => onOpenSheet({ name: 'rename' }),
    },
    hasDishes && {
      title: 'Add to grocery list',
      icon: 'cart-plus',
      onSelect: onAddGroceries,
    },
    hasDishes && {
      title: 'Share timeline',
      icon: 'share-variant-outline',
      onSelect: shareTimeline,
    },
    onUndo !== undefined && {
      title: 'Undo last change',
      icon: 'undo',
      onSelect: onUndo,
    },
    !isMealClosed(meal) && {
      title: 'Cancel meal',
      icon: 'cancel',
      onSelect: () => onOpenSheet({ name: 'cancel' }),
    },
    {
      title: 'Delete meal',
      icon: 'trash-can-outline',
      isDestructive: true,
      onSelect: () => onOpenSheet({ name: 'delete' }),
    },
  ];
  return (
    <MenuSheet
      title={meal.title}
      items={items.filter(item => item !== false)}
      onClose={onClose}
    />
  );
}
