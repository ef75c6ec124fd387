import type { Clock } from './clock';
import type { OutfitRepository } from './OutfitRepository';

/** The platform services that an entry point supplies. */
export interface Services {
  /** Opens and migrates storage. Called again on Retry. */
  openRepository: () => Promise<OutfitRepository>;
  clock: Clock;
  createId: () => string;
  playHaptic: () => Promise<void>;
  isScreenReaderEnabled: () => Promise<boolean>;
}
