import type { Meal } from '../../domain/schedule';
import { SectionTitle } from '../layout';
import { EmptyTimeline } from '../meal/EmptyTimeline';
import { MealChart } from '../meal/MealChart';
import { TimelineList } from '../meal/TimelineList';

interface DayTimelinePaneProps {
  meal?: Meal;
  onOpen: (meal: Meal) => void;
}

/** The right pane of Tonight: the plan of the selected day's first meal. */
export function DayTimelinePane({ meal, onOpen }: DayTimelinePaneProps) {
  if (!meal?.dishes.length) {
    return <EmptyTimeline />;
  }
  return (
    <TimelineList
      meal={meal}
      showsProgress={meal.state === 'cooking'}
      onPressStep={() => onOpen(meal)}
      header={
        <>
          <SectionTitle title={meal.title} />
          <MealChart meal={meal} />
        </>
      }
    />
  );
}
