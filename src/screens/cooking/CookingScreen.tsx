import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CookingProgress } from '../../components/cooking/CookingProgress';
import type { CookingSheet } from '../../components/cooking/cookingSheet';
import { CookingSheets } from '../../components/cooking/CookingSheets';
import { CookingView } from '../../components/cooking/CookingView';
import { UndoButton } from '../../components/cooking/UndoButton';
import { AppButton, IconButton } from '../../components/forms';
import { EqualColumns, Row, Screen } from '../../components/layout';
import { CopyMealButton } from '../../components/meal/CopyMealButton';
import { TopBar } from '../../components/navigation';
import { useLeaveWhen } from '../../hooks/useLeaveWhen';
import { useStoredMeal } from '../../hooks/useStoredMeal';
import { useKeepAwake } from '../../hooks/useTimers';
import type { RootScreenProps } from '../../navigation/routes';

export function CookingScreen({
  route,
  navigation,
}: RootScreenProps<'Cooking'>) {
  const { mealId, stepId } = route.params;
  const meal = useStoredMeal(mealId);
  const [sheet, setSheet] = useState<CookingSheet | null>(null);
  const isFinished = meal?.state === 'finished';
  const isUnavailable =
    !meal || meal.state === 'cancelled' || meal.state === 'draft';

  useLeaveWhen(isUnavailable);
  useKeepAwake(!isUnavailable && !isFinished);

  // An alarm opens its step. The parameter is cleared so that the next alarm can set it again.
  useEffect(() => {
    if (stepId) {
      setSheet({ name: 'step', stepId });
      navigation.setParams({ stepId: undefined });
    }
  }, [stepId, navigation]);

  if (!meal) {
    return null;
  }
  return (
    <Screen
      scrolls={false}
      isSplit
      header={
        <>
          <TopBar
            title={meal.title}
            leaveKind="minimize"
            onLeave={navigation.goBack}>
            <UndoButton meal={meal} />
            {!isFinished && (
              <IconButton
                icon="fullscreen"
                accessibilityLabel="Full-screen timer"
                onPress={() =>
                  navigation.navigate('FullScreenTimer', { mealId })
                }
              />
            )}
          </TopBar>
          <CookingProgress meal={meal} />
        </>
      }
      footer={
        isFinished ? (
          <EqualColumns>
            <CopyMealButton meal={meal} variant="outline" />
            <AppButton label="Finish" onPress={navigation.goBack} />
          </EqualColumns>
        ) : (
          <Row>
            <AppButton
              variant="outline"
              icon="clock-alert-outline"
              label="Running late"
              style={styles.fill}
              onPress={() => setSheet({ name: 'delay' })}
            />
            <IconButton
              icon="dots-horizontal"
              accessibilityLabel="More"
              onPress={() => setSheet({ name: 'menu' })}
            />
          </Row>
        )
      }>
      <CookingView meal={meal} onOpenSheet={setSheet} />
      {sheet && (
        <CookingSheets meal={meal} sheet={sheet} onChangeSheet={setSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
