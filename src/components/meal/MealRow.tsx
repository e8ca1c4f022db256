import { getServeTime, isMealClosed, type Meal } from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useCurrentMinute } from '../../hooks/useTime';
import { ListRow, type IconName, type ListRowProps } from '../ui';
import { formatDishCount, hasAdvancePrep, MEAL_STATE_LABELS } from './mealText';

interface MealRowProps extends Pick<ListRowProps, 'style'> {
  meal: Meal;
  onPress: () => void;
}

function getMealIcon({ state, mode }: Meal): IconName {
  switch (state) {
    case 'finished':
      return 'check';
    case 'cancelled':
      return 'cancel';
    case 'cooking':
      return 'fire';
    default:
      return mode === 'holiday' ? 'party-popper' : 'silverware-fork-knife';
  }
}

export function MealRow({ meal, ...rowProps }: MealRowProps) {
  const now = useCurrentMinute();
  const { formatDay, formatTime } = useDateFormats();
  const serveTime = getServeTime(meal);
  const summary =
    meal.state === 'scheduled'
      ? formatDishCount(meal)
      : MEAL_STATE_LABELS[meal.state];
  const note = hasAdvancePrep(meal) ? ' · Has steps to do ahead' : '';
  return (
    <ListRow
      {...rowProps}
      icon={getMealIcon(meal)}
      iconTone={isMealClosed(meal) ? 'neutral' : 'primary'}
      title={meal.title}
      description={`${formatDay(serveTime, now)} · ${formatTime(
        serveTime,
      )} · ${summary}${note}`}
    />
  );
}
