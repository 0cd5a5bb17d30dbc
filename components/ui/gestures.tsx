import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { SwipePagerProps } from './gestures.types';

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';

/** A drag that strays this far up or down first is a scroll. */
const STRAY = 12;
const SHORTEST_SWIPE = 60;

/** Turns to the page before or after on a sideways swipe. */
export function SwipePager({ onTurn, children }: SwipePagerProps) {
  const swipe = Gesture.Pan()
    .withTestId('swipe')
    .runOnJS(true)
    .activeOffsetX([-2 * STRAY, 2 * STRAY])
    .failOffsetY([-STRAY, STRAY])
    .onEnd(({ translationX }, finished) => {
      if (finished && Math.abs(translationX) >= SHORTEST_SWIPE) onTurn(translationX > 0 ? 'previous' : 'next');
    });
  return (
    <GestureDetector gesture={swipe}>
      <View style={{ flex: 1 }}>{children}</View>
    </GestureDetector>
  );
}
