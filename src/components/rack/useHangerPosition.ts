import { useEffect } from 'react';
import { Easing, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

import {
  HANGER_DROP_DURATION_MS,
  HANGER_LIFT_DURATION_MS,
  HANGER_SLIDE_DURATION_MS,
  SHEET_DURATION_MS,
} from '@/constants/durations';
import { useReduceMotion } from '@/hooks/presentation/useReduceMotion';

import type { RailEntry } from './useRailEntries';

/** A new hanger waits until quick-add has uncovered the rail. */
const DROP_DELAY_MS = SHEET_DURATION_MS / 2;
/** The remaining hangers slide once a removed one has started to fade. */
const SLIDE_DELAY_MS = HANGER_LIFT_DURATION_MS / 2;

export const LANDING_DELAY_MS = DROP_DELAY_MS + HANGER_DROP_DURATION_MS;

interface HangerPosition {
  x: SharedValue<number>;
  /** 0 on the pole, 1 lifted off it. */
  liftProgress: SharedValue<number>;
}

/** Drops, slides and lifts a hanger. `hookX` is undefined once it is removed. */
export function useHangerPosition(
  phase: RailEntry['phase'],
  hookX: number | undefined,
): HangerPosition {
  const isMotionReduced = useReduceMotion();
  const x = useSharedValue(hookX ?? 0);
  const liftProgress = useSharedValue(phase === 'added' && !isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (hookX === undefined) return;
    const slideAnimation = withTiming(hookX, { duration: HANGER_SLIDE_DURATION_MS });
    x.set(isMotionReduced ? hookX : withDelay(SLIDE_DELAY_MS, slideAnimation));
  }, [x, hookX, isMotionReduced]);

  useEffect(() => {
    if (phase === 'removed') {
      liftProgress.set(withTiming(1, { duration: HANGER_LIFT_DURATION_MS }));
    } else if (phase === 'added') {
      const dropConfig = { duration: HANGER_DROP_DURATION_MS, easing: Easing.in(Easing.quad) };
      liftProgress.set(withDelay(DROP_DELAY_MS, withTiming(0, dropConfig)));
    }
  }, [liftProgress, phase]);

  return { x, liftProgress };
}
