import { View } from 'react-native';

import { getProgress } from '../../domain/cooking';
import { formatMinutes, type DateFormats } from '../../domain/format';
import {
  getActiveMinutes,
  getServeTime,
  getStartTime,
  type Meal,
} from '../../domain/schedule';
import { MINUTE_MS, type Timestamp } from '../../domain/time';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useServices } from '../../hooks/useServices';
import { useCurrentMinute } from '../../hooks/useTime';
import { createStylesHook, MEAL_GRADIENT, radii, spacing } from '../../theme';
import { Row } from '../layout';
import { formatDishCount } from '../meal/mealText';
import { AppText, Icon, Touchable } from '../ui';

interface NextMealCardProps {
  meal: Meal;
  onPress: () => void;
}

const MAX_RELATIVE_START_MIN = 12 * 60;

function describeStart(
  meal: Meal,
  now: Timestamp,
  formats: DateFormats,
): string {
  if (meal.state === 'cooking') {
    const { completedCount, totalCount } = getProgress(meal);
    return `Cooking now, ${completedCount} of ${totalCount} done`;
  }
  if (meal.state === 'draft') {
    return meal.dishes.length === 0
      ? 'Pick recipes to finish this plan'
      : 'Confirm the step times to schedule it';
  }
  const startLabel = formats.formatTimeWithDay(
    getStartTime(meal),
    getServeTime(meal),
  );
  const remainingMin = Math.ceil((getStartTime(meal) - now) / MINUTE_MS);
  if (remainingMin <= 0) {
    return `Time to start, planned for ${startLabel}`;
  }
  return remainingMin > MAX_RELATIVE_START_MIN
    ? `Start at ${startLabel}`
    : `Start at ${startLabel}, in ${formatMinutes(remainingMin)}`;
}

export function NextMealCard({ meal, onPress }: NextMealCardProps) {
  const styles = useStyles();
  const { Gradient } = useServices().components;
  const formats = useDateFormats();
  const serveTime = getServeTime(meal);
  const startText = describeStart(meal, useCurrentMinute(), formats);
  const activeMin = getActiveMinutes(meal.steps);
  const summary =
    activeMin > 0
      ? `${formatDishCount(meal)} · ${formatMinutes(activeMin)} active`
      : formatDishCount(meal);
  const actionLabel = meal.state === 'cooking' ? 'Keep cooking' : 'View plan';
  return (
    <Touchable
      accessibilityLabel={`${meal.title}, ${formats.formatTime(
        serveTime,
      )}. ${startText}. ${summary}. ${actionLabel}`}
      onPress={onPress}>
      <Gradient colors={MEAL_GRADIENT} style={styles.card}>
        <Icon
          name={meal.mode === 'holiday' ? 'food-turkey' : 'pot-steam-outline'}
          size={150}
          color="onImage"
          style={styles.watermark}
        />
        <AppText weight="semibold" color="onImage" numberOfLines={3}>
          {meal.title}
        </AppText>
        <Row align="baseline">
          <AppText variant="display" color="onImage" isTabular>
            {formats.formatClock(serveTime)}
          </AppText>
          <AppText variant="heading" color="onImage">
            {formats.formatDayPeriod(serveTime)}
          </AppText>
        </Row>
        <AppText variant="detail" color="onImage">
          {startText}
        </AppText>
        <Row isSpread wraps style={styles.footer}>
          <AppText variant="detail" color="onImage">
            {summary}
          </AppText>
          <View style={styles.pill}>
            <AppText weight="semibold" style={styles.pillText}>
              {actionLabel}
            </AppText>
            <Icon name="chevron-right" size={20} style={styles.pillText} />
          </View>
        </Row>
      </Gradient>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { overflow: 'hidden', padding: 20, borderRadius: radii.card },
  watermark: { position: 'absolute', top: -16, right: -20, opacity: 0.13 },
  footer: { marginTop: spacing.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    minHeight: 44,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.onImage,
  },
  pillText: { color: MEAL_GRADIENT[0] },
}));
