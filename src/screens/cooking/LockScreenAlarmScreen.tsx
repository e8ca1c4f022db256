import { useEffect } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AlarmButtons } from '../../components/cooking/AlarmButtons';
import {
  getExpiryPrompt,
  getTimerLabel,
} from '../../components/cooking/timerText';
import { Column, ScrollPane } from '../../components/layout';
import { DishText } from '../../components/meal/DishText';
import { AppText, Icon } from '../../components/ui';
import { useCurrentRingingSteps } from '../../hooks/useTimers';
import { COLORS, ColorSchemeContext, spacing } from '../../theme';

interface LockScreenAlarmScreenProps {
  /** Called once no timer rings. */
  onClose: () => void;
}

export function LockScreenAlarmScreen({ onClose }: LockScreenAlarmScreenProps) {
  const entries = useCurrentRingingSteps();
  const isAnswered = entries?.length === 0;

  useEffect(() => {
    if (isAnswered) {
      onClose();
    }
  }, [isAnswered, onClose]);

  return (
    <ColorSchemeContext value="dark">
      <StatusBar barStyle="light-content" />
      <SafeAreaView style={styles.screen}>
        <ScrollPane contentStyle={styles.content}>
          <Icon name="bell-ring" size={64} color="primary" />
          {entries?.map(({ meal, dish, step }) => (
            <Column key={`${meal.id}:${step.id}`}>
              <DishText
                role="heading"
                variant="display"
                weight="bold"
                color={dish.color}>
                {getTimerLabel(step)}
              </DishText>
              <AppText variant="largeBody" color="secondaryText">
                {`${getExpiryPrompt(step)}\n${dish.title}, step ${step.number}`}
              </AppText>
              <AlarmButtons meal={meal} step={step} />
            </Column>
          ))}
        </ScrollPane>
      </SafeAreaView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.dark.background },
  content: { justifyContent: 'center', gap: spacing.xl },
});
