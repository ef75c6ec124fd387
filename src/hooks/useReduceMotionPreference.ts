import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useMotionStore, useQueryStore } from './useStores';

/** Tracks the phone's setting, which Reanimated reads only at start, and combines it with the app's. */
export function useReduceMotionPreference(): boolean {
  const isEnabledInApp = useQueryStore((state) => state.settings.reduceMotion);
  const isEnabledInSystem = useMotionStore((state) => state.isSystemReduceMotionEnabled);
  const setSystemReduceMotion = useMotionStore((state) => state.setSystemReduceMotion);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setSystemReduceMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setSystemReduceMotion,
    );
    return () => subscription.remove();
  }, [setSystemReduceMotion]);

  return isEnabledInApp || isEnabledInSystem;
}
