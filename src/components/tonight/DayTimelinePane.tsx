import type { Meal } from '../../domain/schedule';
import { IllustratedMessage } from '../feedback';
import { SectionTitle } from '../layout';
import { MealChart } from '../meal/MealChart';
import { TimelineList } from '../meal/TimelineList';

interface DayTimelinePaneProps {
  meal?: Meal;
  onOpen: (meal: Meal) => void;
}

/** The right pane of Tonight: the plan of the selected day's first meal. */
export function DayTimelinePane({ meal, onOpen }: DayTimelinePaneProps) {
  if (!meal?.dishes.length) {
    return (
      <IllustratedMessage
        artwork="served"
        title="The timeline appears here"
        message="It says when to start each step, so every dish lands together."
      />
    );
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
