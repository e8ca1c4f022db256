import { useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 900;
const ACTIVATION_DISTANCE = 8;

/** A downward drag that calls `onClose` when it is long or fast enough. */
export function useDragToClose(onClose: () => void) {
  const [translateY] = useState(() => new Animated.Value(0));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(event => translateY.setValue(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) {
        onClose();
      }
      // `onClose` may keep the sheet open to ask a question.
      Animated.spring(translateY, {
        toValue: 0,
        speed: 4,
        bounciness: 0,
        useNativeDriver: true,
      }).start();
    });
  return { gesture, translateY };
}
