import { systemClock } from '@/services/clock';
import type { Services } from '@/services/Services';

/** The real clock, and stand-ins for the haptics and screen reader that Node and browsers lack. */
export const STAND_IN_SERVICES: Omit<Services, 'openRepository' | 'createId'> = {
  clock: systemClock,
  playHaptic: async () => undefined,
  isScreenReaderEnabled: async () => false,
};
