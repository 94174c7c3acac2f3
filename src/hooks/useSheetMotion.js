import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../constants/theme';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const DRAG_ACTIVATION_DISTANCE = 8;

/** Animates a sheet in and out, and calls `onDragDismiss` after a downward drag. Reanimated honors reduced motion. */
export function useSheetMotion({ isClosing, onExitEnd, onDragDismiss }) {
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    if (!isClosing) {
      progress.set(withTiming(1, { duration: durations.enterMs, easing: Easing.out(Easing.cubic) }));
      return undefined;
    }
    progress.set(withTiming(0, { duration: durations.exitMs }));
    const timer = setTimeout(onExitEnd, durations.exitMs);
    return () => clearTimeout(timer);
  }, [isClosing, onExitEnd, progress]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event, isCompleted) => {
      dragOffset.set(withTiming(0, { duration: durations.enterMs }));
      const exceedsThreshold = event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isCompleted && exceedsThreshold) onDragDismiss();
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${((1 - progress.get()) * 100).toFixed(2)}%` }, { translateY: dragOffset.get() }],
  }));

  return { dragGesture, backdropStyle, panelStyle };
}
