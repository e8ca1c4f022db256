import { View, type DimensionValue } from 'react-native';

import {
  isStepFinished,
  type Lane,
  type TimeInterval,
} from '../../domain/schedule';
import type { Timestamp } from '../../domain/time';
import { createStylesHook, useTheme } from '../../theme';

interface DishLaneProps {
  lane: Lane;
  range: TimeInterval;
  /** The periods in which this dish takes part in a conflict. */
  conflicts: TimeInterval[];
  now: Timestamp | null;
}

const ROW_HEIGHT = 16;
const ROW_GAP = 2;
/** A hex alpha suffix. */
const HANDS_OFF_ALPHA = '33';

/** One dish's steps on the meal's clock: active time solid, hands-off time light. */
export function DishLane({ lane, range, conflicts, now }: DishLaneProps) {
  const styles = useStyles();
  const color = useTheme().getRecipeColor(lane.dish.color);
  const toPercent = (durationMs: number): DimensionValue =>
    `${(100 * durationMs) / (range.end - range.start)}%`;
  const getBounds = (start: Timestamp, end: Timestamp) => ({
    left: toPercent(start - range.start),
    width: toPercent(end - start),
  });
  return (
    <View
      style={[
        styles.track,
        { height: lane.rowCount * (ROW_HEIGHT + ROW_GAP) - ROW_GAP },
      ]}>
      {lane.segments
        .filter(({ step }) => step.plannedEnd > step.plannedStart)
        .map(({ step, rowIndex }) => (
          <View
            key={step.id}
            style={[
              styles.slot,
              getBounds(step.plannedStart, step.plannedEnd),
              { top: rowIndex * (ROW_HEIGHT + ROW_GAP) },
              isStepFinished(step) && styles.finished,
            ]}>
            <View
              style={[
                styles.bar,
                {
                  borderColor: color,
                  backgroundColor:
                    step.kind === 'active' ? color : color + HANDS_OFF_ALPHA,
                },
              ]}
            />
          </View>
        ))}
      {conflicts.map(({ start, end }, index) => (
        <View key={index} style={[styles.conflict, getBounds(start, end)]} />
      ))}
      {now !== null && (
        <View
          style={[styles.nowLine, { left: toPercent(now - range.start) }]}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: { borderRadius: 4, backgroundColor: colors.fill },
  slot: {
    position: 'absolute',
    height: ROW_HEIGHT,
    minWidth: 3,
    paddingRight: 1,
  },
  bar: { flex: 1, borderWidth: 1, borderRadius: 4 },
  finished: { opacity: 0.35 },
  conflict: {
    position: 'absolute',
    bottom: -6,
    height: 3,
    minWidth: 4,
    backgroundColor: colors.warning,
  },
  nowLine: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 2,
    marginLeft: -1,
    backgroundColor: colors.text,
  },
}));
