import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 20;
const STEP_DISTANCE = 60;

/** Calls `onStep(1)` after a swipe to the left and `onStep(-1)` after one to the right. */
export function SwipeArea({ onStep, style, children }) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .withTestId('swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > STEP_DISTANCE) scheduleOnRN(onStep, translationX < 0 ? 1 : -1);
    })
    .onFinalize(() => offset.set(withTiming(0, { duration: 150 })));
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
