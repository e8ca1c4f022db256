import { useState } from 'react';
import { StatusBar } from 'react-native';

import type { CookingSheet } from '../../components/cooking/cookingSheet';
import { CookingSheets } from '../../components/cooking/CookingSheets';
import { FullScreenFooter } from '../../components/cooking/FullScreenFooter';
import { LargeTimers } from '../../components/cooking/LargeTimers';
import { IllustratedMessage } from '../../components/feedback';
import { Screen } from '../../components/layout';
import { TopBar } from '../../components/navigation';
import {
  getCurrentTimer,
  getProjectedServeTime,
  getStepsInDisplayOrder,
} from '../../domain/cooking';
import { isMealClosed } from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useStoredMeal } from '../../hooks/useStoredMeal';
import { useStatusTime } from '../../hooks/useTime';
import type { RootScreenProps } from '../../navigation/routes';
import { ColorSchemeContext } from '../../theme';

/** Always dark, for contrast across a room. Cooking, below it, keeps the display awake. */
export function FullScreenTimerScreen({
  route,
  navigation,
}: RootScreenProps<'FullScreenTimer'>) {
  const meal = useStoredMeal(route.params.mealId);
  const now = useStatusTime();
  const { formatTimeWithDay } = useDateFormats();
  const [sheet, setSheet] = useState<CookingSheet | null>(null);
  const openStep = (stepId: string) => setSheet({ name: 'step', stepId });

  useLeaveWhen(!meal || isMealClosed(meal));

  if (!meal) {
    return null;
  }
  const entries = getStepsInDisplayOrder(meal).filter(({ step }) =>
    getCurrentTimer(step),
  );
  const { projectedServeTime } = getProjectedServeTime(meal, now);
  return (
    <ColorSchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <Screen
        scrolls={entries.length === 0}
        header={
          <TopBar
            title={`Dinner at ${formatTimeWithDay(projectedServeTime, now)}`}
            leaveKind="close"
            onLeave={navigation.goBack}
          />
        }
        footer={<FullScreenFooter meal={meal} onPressStep={openStep} />}>
        {entries.length > 0 ? (
          <LargeTimers entries={entries} onPressStep={openStep} />
        ) : (
          <IllustratedMessage
            artwork="dinner"
            title="No timer is running"
            message="Start a step, and its countdown fills this screen."
          />
        )}
      </Screen>
      {sheet && (
        <CookingSheets meal={meal} sheet={sheet} onChangeSheet={setSheet} />
      )}
    </ColorSchemeContext>
  );
}
