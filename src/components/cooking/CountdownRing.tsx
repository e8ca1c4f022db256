import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import type { TimelineEntry } from '../../domain/schedule';
import { useRemainingFraction } from '../../hooks/useRemainingFraction';
import { useTheme } from '../../theme';
import { DishText } from '../meal/DishText';

const SIZE = 48;
const STROKE_WIDTH = 5;
const CENTER = SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

function CountdownArc({ step, dish }: TimelineEntry) {
  const { colors, getRecipeColor } = useTheme();
  const fraction = useRemainingFraction(step);
  return (
    <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
      <G
        fill="none"
        strokeWidth={STROKE_WIDTH}
        transform={`rotate(-90 ${CENTER} ${CENTER})`}>
        <Circle cx={CENTER} cy={CENTER} r={RADIUS} stroke={colors.border} />
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={RADIUS}
          stroke={getRecipeColor(dish.color)}
          strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
        />
      </G>
    </Svg>
  );
}

/** The step's number inside a ring that empties as its timer runs. */
export function CountdownRing({ step, dish }: TimelineEntry) {
  return (
    <View aria-hidden style={styles.ring}>
      <CountdownArc step={step} dish={dish} />
      <DishText variant="body" color={dish.color} maxFontSizeMultiplier={1.4}>
        {step.number}
      </DishText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
