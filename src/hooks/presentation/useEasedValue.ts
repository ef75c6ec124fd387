import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import { useMotionDuration } from './useReduceMotion';

/** Returns a value that eases from `initialValue` to each new `targetValue`. */
export function useEasedValue(
  initialValue: number,
  targetValue: number,
  durationMs: number,
): SharedValue<number> {
  const duration = useMotionDuration(durationMs);
  const value = useSharedValue(duration === 0 ? targetValue : initialValue);
  useEffect(() => {
    value.set(withTiming(targetValue, { duration, easing: Easing.out(Easing.cubic) }));
  }, [value, targetValue, duration]);
  return value;
}
