import { StyleSheet, View } from 'react-native';

import { formatMinutes } from '../../domain/format';
import {
  findConflicts,
  getActiveMinutes,
  getLanes,
  getServeTime,
  getStartTime,
  type Lane,
  type Meal,
} from '../../domain/schedule';
import { MINUTE_MS } from '../../domain/time';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useCurrentMinute } from '../../hooks/useTime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { TOUCH_TARGET_SIZE } from '../../theme';
import { Row } from '../layout';
import { AppText, Card, Icon, Touchable } from '../ui';
import { ChartLegend } from './ChartLegend';
import { DishLane } from './DishLane';
import { DishText } from './DishText';
import { formatDishSettings } from './mealText';

interface MealChartProps {
  meal: Meal;
  onPressDish?: (recipeId: string) => void;
}

/** The meal at a glance: one lane per dish on a shared clock. */
export function MealChart({ meal, onPressDish }: MealChartProps) {
  const now = useCurrentMinute();
  const { isStacked } = useWindowLayout();
  const { formatClock, formatTimeWithDay } = useDateFormats();
  const serveTime = getServeTime(meal);
  const end = Math.max(serveTime, ...meal.steps.map(step => step.plannedEnd));
  const range = { start: Math.min(getStartTime(meal), end - MINUTE_MS), end };
  const conflicts = findConflicts(meal);
  const hasNowLine =
    meal.state === 'cooking' && now >= range.start && now <= range.end;

  function describeLane(
    { dish, segments }: Lane,
    hasConflict: boolean,
  ): string {
    const steps = segments.map(({ step }) => step);
    const times = [
      Math.min(end, ...steps.map(step => step.plannedStart)),
      Math.max(range.start, ...steps.map(step => step.plannedEnd)),
    ];
    return [
      dish.title,
      formatDishSettings(dish),
      times.map(time => formatTimeWithDay(time, serveTime)).join(' to '),
      `${formatMinutes(getActiveMinutes(steps))} active`,
      hasConflict && 'has a conflict',
    ]
      .filter(Boolean)
      .join(', ');
  }

  return (
    <Card style={styles.card}>
      <Row aria-hidden isSpread>
        <AppText variant="caption" color="secondaryText" isTabular>
          {formatTimeWithDay(range.start, serveTime)}
        </AppText>
        {!isStacked && (
          <AppText variant="caption" color="secondaryText" isTabular>
            {formatClock((range.start + range.end) / 2)}
          </AppText>
        )}
        <AppText variant="caption" weight="semibold" isTabular>
          {formatTimeWithDay(range.end, serveTime)}
        </AppText>
      </Row>
      {getLanes(meal).map(lane => {
        const { dish } = lane;
        const dishConflicts = conflicts.filter(({ entries }) =>
          entries.some(entry => entry.dish === dish),
        );
        const label = describeLane(lane, dishConflicts.length > 0);
        const content = (
          <>
            <Row isSpread wraps={isStacked} style={styles.laneTitle}>
              <DishText color={dish.color} numberOfLines={isStacked ? 3 : 1}>
                {dish.title}
              </DishText>
              <Row gap="none">
                <AppText variant="caption" color="secondaryText">
                  {formatDishSettings(dish)}
                </AppText>
                {onPressDish && (
                  <Icon name="chevron-right" size={18} color="secondaryText" />
                )}
              </Row>
            </Row>
            <DishLane
              lane={lane}
              range={range}
              conflicts={dishConflicts}
              now={hasNowLine ? now : null}
            />
          </>
        );
        return onPressDish ? (
          <Touchable
            key={dish.recipeId}
            accessibilityLabel={label}
            onPress={() => onPressDish(dish.recipeId)}
            style={styles.lane}>
            {content}
          </Touchable>
        ) : (
          <View
            key={dish.recipeId}
            accessible
            role="img"
            aria-label={label}
            style={styles.lane}>
            {content}
          </View>
        );
      })}
      <ChartLegend
        hasConflicts={conflicts.length > 0}
        hasNowLine={hasNowLine}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  lane: { minHeight: TOUCH_TARGET_SIZE, paddingBottom: 6 },
  laneTitle: { paddingVertical: 4, rowGap: 0 },
});
