import { getProjectedServeTime } from '../../domain/cooking';
import { formatMinutes } from '../../domain/format';
import type { Meal } from '../../domain/schedule';
import { useMealActions } from '../../hooks/useMealActions';
import { useStatusTime } from '../../hooks/useTime';
import { MenuSheet, type MenuItem } from '../modals';
import type { CookingSheet } from './cookingSheet';

interface CookingMenuSheetProps {
  meal: Meal;
  onOpenSheet: (sheet: CookingSheet) => void;
  onClose: () => void;
}

export function CookingMenuSheet({
  meal,
  onOpenSheet,
  onClose,
}: CookingMenuSheetProps) {
  const { aheadMin } = getProjectedServeTime(meal, useStatusTime());
  const { shareTimeline } = useMealActions(meal);
  const items: (MenuItem | false)[] = [
    {
      title: 'All ingredients',
      icon: 'format-list-checks',
      onSelect: () => onOpenSheet({ name: 'ingredients' }),
    },
    aheadMin > 0 && {
      title: 'Serve earlier',
      description: `You are ${formatMinutes(aheadMin)} ahead`,
      icon: 'clock-fast',
      onSelect: () => onOpenSheet({ name: 'earlier' }),
    },
    {
      title: 'Share timeline',
      icon: 'share-variant-outline',
      onSelect: shareTimeline,
    },
    {
      title: 'Finish meal',
      icon: 'check-all',
      onSelect: () => onOpenSheet({ name: 'finish' }),
    },
    {
      title: 'Cancel meal',
      icon: 'cancel',
      isDestructive: true,
      onSelect: () => onOpenSheet({ name: 'cancel' }),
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
