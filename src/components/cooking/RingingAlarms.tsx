import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MealEntry, StepReference } from '../../domain/cooking';
import { useRingingSteps } from '../../hooks/useTimers';
import { createStylesHook, radii, spacing } from '../../theme';
import { ListRow } from '../ui';
import { AlarmButtons } from './AlarmButtons';
import { getExpiryPrompt, getTimerLabel } from './timerText';

interface RingingAlarmsProps {
  /** True for a timer that the current screen already displays. */
  isExcluded?: (entry: MealEntry) => boolean;
  onOpen: (step: StepReference) => void;
}

/** Every ringing timer, above whichever screen is open. */
export function RingingAlarms({ isExcluded, onOpen }: RingingAlarmsProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entries = useRingingSteps().filter(entry => !isExcluded?.(entry));
  if (entries.length === 0) {
    return null;
  }
  return (
    <View
      pointerEvents="box-none"
      style={[styles.layer, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.panel}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {entries.map(({ meal, dish, step }) => (
            <View key={`${meal.id}:${step.id}`}>
              <ListRow
                icon="bell-ring"
                title={getTimerLabel(step)}
                description={`${getExpiryPrompt(step)} · ${dish.title}`}
                onPress={() => onOpen({ mealId: meal.id, stepId: step.id })}
              />
              <AlarmButtons meal={meal} step={step} />
            </View>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  layer: {
    position: 'absolute',
    top: 0,
    width: '100%',
    height: '75%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  content: { gap: spacing.xs, padding: 12, paddingTop: spacing.xs },
}));
