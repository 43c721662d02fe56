import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

const EASE_OUT = Easing.out(Easing.cubic);

/** Animates from 0 to 1 on mount. With reduced motion, Reanimated jumps to 1. */
export function useAnimationProgress(durationMs: number, easing = EASE_OUT) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs, easing }));
  }, [progress, durationMs, easing]);
  return progress;
}
