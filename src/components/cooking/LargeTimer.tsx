import { View } from 'react-native';

import type { TimelineEntry } from '../../domain/schedule';
import { useRemainingFraction } from '../../hooks/useRemainingFraction';
import { useStepStatus } from '../../hooks/useTime';
import { createStylesHook, radii, useTheme } from '../../theme';
import { DishText } from '../meal/DishText';

import { ProgressBar, Touchable } from '../ui';
import { Countdown } from './Countdown';
import { CELL_PADDING, type TimerGrid } from './timerGrid';
import { getExpiryPrompt, getTimerLabel } from './timerText';

interface LargeTimerProps extends TimelineEntry {
  grid: TimerGrid;
  onPress: () => void;
}

function CountdownBar({
  step,
  dish,
  height,
}: TimelineEntry & { height: number }) {
  const color = useTheme().getRecipeColor(dish.color);
  return (
    <ProgressBar
      fraction={useRemainingFraction(step)}
      color={color}
      height={height}
      accessibilityLabel="Time left"
    />
  );
}

/** Sized by the window alone: it is already larger than any system text size. */
export function LargeTimer({ step, dish, grid, onPress }: LargeTimerProps) {
  const styles = useStyles();
  const status = useStepStatus(step);
  const hasExpired = status === 'awaitingCheck';

  const isPaused = status === 'paused';
  const note = hasExpired ? getExpiryPrompt(step) : isPaused && 'Paused';
  const label = getTimerLabel(step);
  const { digitSize, labelSize } = grid;
  return (
    <Touchable
      accessibilityLabel={null}
      onPress={onPress}
      style={[
        styles.cell,
        { width: grid.cellWidth, height: grid.cellHeight },
        hasExpired && styles.expired,
      ]}>
      <DishText
        color={dish.color}
        weight="bold"
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: labelSize, lineHeight: labelSize * 1.25 }}>
        {note ? `${label} · ${note}` : label}
      </DishText>
      <Countdown
        step={step}
        color={hasExpired ? 'primary' : isPaused ? 'secondaryText' : 'text'}
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          fontSize: digitSize,
          lineHeight: digitSize * 1.15,
          letterSpacing: -0.03 * digitSize,
        }}
      />
      <View aria-hidden>
        <CountdownBar
          step={step}
          dish={dish}
          height={Math.max(4, digitSize / 10)}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  cell: {
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
    borderRadius: radii.card,
  },
  expired: { backgroundColor: colors.tint },
}));
