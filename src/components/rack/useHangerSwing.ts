import { useEffect } from 'react';
import {
  clamp,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';

import { SWING_HALF_PERIOD_MS, SWING_PHASE_STEP_MS } from '@/constants/durations';
import { useReduceMotion } from '@/hooks/presentation/useReduceMotion';

const MAX_SWING_DEGREES = 3.5;
const APPEAR_SWING_DEGREES = 2;
const DEGREES_PER_SCROLLED_POINT = 0.3;
/** The angle at each later extreme, as a fraction of the first. */
const DECAY_FACTORS = [-0.58, 0.3, -0.12, 0];

/** A damped swing that starts from the current angle and ends at 0 within two seconds. */
function createSwingAnimation(degrees: number, hangerIndex: number): number {
  'worklet';
  const duration = SWING_HALF_PERIOD_MS + hangerIndex * SWING_PHASE_STEP_MS;
  const easing = Easing.inOut(Easing.sin);
  return withSequence(
    withTiming(degrees, { duration: duration / 2, easing: Easing.out(Easing.sin) }),
    ...DECAY_FACTORS.map((factor) => withTiming(degrees * factor, { duration, easing })),
  );
}

interface HangerSwingOptions {
  index: number;
  /** The hanger swings each time this becomes true. */
  isRailVisible: boolean;
  /** For a hanger that drops onto the rail, the time until it lands. */
  landingDelayMs: number;
  scrollOffset: SharedValue<number>;
}

/** Returns the hanger's angle about its hook, in degrees. */
export function useHangerSwing(options: HangerSwingOptions): SharedValue<number> {
  const { index, isRailVisible, landingDelayMs, scrollOffset } = options;
  const isMotionReduced = useReduceMotion();
  const angle = useSharedValue(0);
  const isOnPole = useSharedValue(landingDelayMs === 0);

  const startSwing = useLatestCallback(() => {
    if (isMotionReduced) return;
    angle.set(
      isOnPole.get()
        ? createSwingAnimation(APPEAR_SWING_DEGREES, index)
        : withDelay(landingDelayMs, createSwingAnimation(MAX_SWING_DEGREES, 0)),
    );
  });
  useEffect(() => {
    if (isRailVisible) startSwing();
    isOnPole.set(true);
  }, [isRailVisible, startSwing, isOnPole]);

  useAnimatedReaction(
    () => scrollOffset.get(),
    (offset, previousOffset) => {
      if (isMotionReduced || previousOffset === null || offset === previousOffset) return;
      const degrees = (previousOffset - offset) * DEGREES_PER_SCROLLED_POINT;
      // A weaker impulse, as at the end of a scroll, must not cut the current swing short.
      if (Math.abs(degrees) < Math.abs(angle.get())) return;
      angle.set(createSwingAnimation(clamp(degrees, -MAX_SWING_DEGREES, MAX_SWING_DEGREES), index));
    },
  );

  return angle;
}
