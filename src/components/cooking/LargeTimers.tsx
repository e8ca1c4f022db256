import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRemainingSec } from '../../domain/cooking';
import { formatCountdown } from '../../domain/format';
import type { TimelineEntry } from '../../domain/schedule';
import { useStatusTime } from '../../hooks/useTime';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';
import { LargeTimer } from './LargeTimer';
import { computeTimerGrid } from './timerGrid';

interface LargeTimersProps {
  /** At least one. */
  entries: TimelineEntry[];
  onPressStep: (stepId: string) => void;
}

/** Fills its parent with the timers, in any orientation. */
export function LargeTimers({ entries, onPressStep }: LargeTimersProps) {
  const now = useStatusTime();
  const { width, height } = useWindowLayout();
  // The window is an estimate until the first layout.
  const [size, setSize] = useState({ width, height: 0.75 * height });
  const characterCount = Math.max(
    ...entries.map(
      ({ step }) => formatCountdown(getRemainingSec(step, now) ?? 0).length,
    ),
  );
  const grid = computeTimerGrid(
    size.width,
    size.height,
    entries.length,
    characterCount,
  );
  return (
    <View
      style={styles.area}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <View style={[StyleSheet.absoluteFill, styles.grid]}>
        {entries.map(entry => (
          <LargeTimer
            key={entry.step.id}
            step={entry.step}
            dish={entry.dish}
            grid={grid}
            onPress={() => onPressStep(entry.step.id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
