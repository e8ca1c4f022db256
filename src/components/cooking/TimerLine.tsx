import { View } from 'react-native';

import { getStepStatus } from '../../domain/cooking';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStatusTime } from '../../hooks/useTime';
import { useRunningSteps } from '../../hooks/useTimers';
import {
  createStylesHook,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '../../theme';
import { Row } from '../layout';
import { AppText, Icon, Touchable } from '../ui';
import { Countdown } from './Countdown';
import { getTimerLabel } from './timerText';

const MAX_FONT_SCALE = 1.4;

/** Sits above the tab bar while any step runs, and opens the meal whose timer ends first. */
export function TimerLine() {
  const styles = useStyles();
  const { getRecipeColor } = useTheme();
  const { navigate } = useStackNavigation();
  const now = useStatusTime();
  const [first, ...others] = useRunningSteps();
  if (!first) {
    return null;
  }
  const { step, dish, meal } = first;
  const status = getStepStatus(step, now);
  const label = getTimerLabel(step);
  const othersLabel = others.length > 0 ? `+${others.length} more` : '';
  const textProps = {
    variant: 'detail',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <Touchable
      accessibilityLabel={null}
      onPress={() => navigate('Cooking', { mealId: meal.id })}
      style={[styles.line, status === 'awaitingCheck' && styles.expired]}>
      <View role="img" aria-label="Open Cooking">
        <Icon
          name={status === 'paused' ? 'pause-circle-outline' : 'timer-outline'}
          size={20}
          style={{ color: getRecipeColor(dish.color) }}
        />
      </View>
      <Row fills>
        <AppText {...textProps} weight="semibold">
          {label}
        </AppText>
        <AppText {...textProps} color="secondaryText" style={styles.fixed}>
          {othersLabel}
        </AppText>
      </Row>
      {status === 'awaitingCheck' ? (
        <AppText {...textProps} weight="semibold" color="primary">
          Check
        </AppText>
      ) : (
        <Countdown {...textProps} variant="body" step={step} />
      )}
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.fill,
  },
  expired: { backgroundColor: colors.tint },
  fixed: { flexShrink: 0 },
}));
