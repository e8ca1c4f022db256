import { Screen, SplitView } from '../../components/layout';
import { DayTimelinePane } from '../../components/tonight/DayTimelinePane';
import { MealAgenda } from '../../components/tonight/MealAgenda';
import { useTonight } from '../../hooks/useTonight';

export function TonightScreen() {
  const tonight = useTonight();
  return (
    <Screen scrolls={false} isSplit hasTabBar>
      <SplitView
        primary={<MealAgenda tonight={tonight} />}
        secondary={
          <DayTimelinePane
            meal={tonight.dayMeals[0]}
            onOpen={tonight.openMeal}
          />
        }
      />
    </Screen>
  );
}
