import { View } from 'react-native';

import { getCurrentTimer } from '../../domain/cooking';
import type { TimelineEntry } from '../../domain/schedule';
import { useRemainingFraction } from '../../hooks/useRemainingFraction';
import { useStepStatus } from '../../hooks/useTime';
import { createStylesHook, radii, useTheme } from '../../theme';
import { Row } from '../layout';
import { DishText } from '../meal/DishText';
import { AppText, Icon, ProgressBar, Touchable } from '../ui';
import { Countdown } from './Countdown';
import { CELL_PADDING, type TimerGrid } from './timerGrid';
import { getTimerLabel } from './timerText';

interface LargeTimerProps extends TimelineEntry {
  grid: TimerGrid;
  onPress: () => void;
}

/** Letters are wider than digits, so a word in place of the countdown is smaller. */
const WORD_SIZE_RATIO = 0.75;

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
  const { digitSize, labelSize } = grid;
  const textProps = {
    weight: 'bold',
    numberOfLines: 1,
    allowFontScaling: false,
  } as const;
  const lineHeight = digitSize * 1.15;
  return (
    <Touchable
      accessibilityLabel={null}
      onPress={onPress}
      style={[
        styles.cell,
        { width: grid.cellWidth, height: grid.cellHeight },
        hasExpired && styles.expired,
      ]}>
      <Row gap="xs">
        {isPaused && (
          <View role="img" aria-label="Paused">
            <Icon name="pause" size={labelSize} />
          </View>
        )}
        <DishText
          {...textProps}
          color={dish.color}
          style={{ fontSize: labelSize, lineHeight: labelSize * 1.25 }}>
          {getTimerLabel(step)}
        </DishText>
      </Row>
      {hasExpired ? (
        <AppText
          {...textProps}
          color="primary"
          style={{ fontSize: digitSize * WORD_SIZE_RATIO, lineHeight }}>
          {getCurrentTimer(step)?.endsWithFlip ? 'Flip' : 'Check'}
        </AppText>
      ) : (
        <Countdown
          {...textProps}
          step={step}
          color={isPaused ? 'secondaryText' : 'text'}
          style={{
            fontSize: digitSize,
            lineHeight,
            letterSpacing: -0.03 * digitSize,
          }}
        />
      )}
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
