import { createContext, use } from 'react';

export const ReduceMotionContext = createContext(false);

/** True if the app's setting or the phone's is on. */
export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}

/** Returns `durationMs`, or 0 under Reduce motion. */
export function useMotionDuration(durationMs: number): number {
  return useReduceMotion() ? 0 : durationMs;
}
