import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

export interface MotionState {
  isSystemReduceMotionEnabled: boolean;
  /** Outfits that are stored as worn and still drawn, inert, for the pin animation. */
  pinningOutfitIds: string[];
  /** The rail scrolls to this outfit. */
  lastCreatedOutfitId: string | null;
  setSystemReduceMotion(isEnabled: boolean): void;
}

export function createMotionStore(): StoreApi<MotionState> {
  return createStore<MotionState>((set) => ({
    isSystemReduceMotionEnabled: false,
    pinningOutfitIds: [],
    lastCreatedOutfitId: null,
    setSystemReduceMotion: (isSystemReduceMotionEnabled) => set({ isSystemReduceMotionEnabled }),
  }));
}
