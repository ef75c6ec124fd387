import type { CalendarDate, DateRange } from '@/models/calendarDate';
import type { Outfit, OutfitFields, WornOutfit } from '@/models/outfit';
import type { Settings } from '@/models/settings';
import type { WornTitleSummary } from '@/models/suggestions';
import type { WeekCounts } from '@/models/week';

/**
 * The app's only access to storage. Operations run one at a time, in call order, and each write is
 * atomic. Reads exclude soft-deleted outfits.
 *
 * "Planned order" is `plannedDate`, then `createdAt`, ascending. "Worn order" is `wornDate`, then
 * `updatedAt`, descending.
 */
export interface OutfitRepository {
  getSettings(): Promise<Settings>;
  /** Unworn outfits from `today` on, in planned order. */
  getUpcomingOutfits(today: CalendarDate, limit: number): Promise<Outfit[]>;
  getWeekCounts(week: DateRange): Promise<WeekCounts>;
  /** Unworn outfits planned in `week` in planned order, then those worn in it in worn order. */
  getWeekOutfits(week: DateRange): Promise<Outfit[]>;
  hasWornOutfits(): Promise<boolean>;
  /** Every unworn outfit, in planned order. */
  getPlannedOutfits(): Promise<Outfit[]>;
  /** Every worn outfit, in worn order. */
  getWornOutfits(): Promise<WornOutfit[]>;
  /** One summary per distinct title, in the worn order of its latest entry. */
  getWornTitleSummaries(): Promise<WornTitleSummary[]>;
  getUpcomingTitles(today: CalendarDate): Promise<string[]>;

  updateSettings(changes: Partial<Settings>): Promise<void>;
  insertOutfit(outfit: Outfit): Promise<void>;
  /** Writes only the columns in `changes`, and `updatedAt`. */
  updateOutfit(id: string, changes: Partial<OutfitFields>, updatedAt: number): Promise<void>;
  /** A date sets the status to worn; null sets it to planned. */
  setWornDate(id: string, wornDate: CalendarDate | null, updatedAt: number): Promise<void>;
  softDeleteOutfit(id: string, deletedAt: number): Promise<void>;
  restoreOutfits(ids: string[]): Promise<void>;
  /** Permanently removes those of `ids` that are soft-deleted. */
  purgeOutfits(ids: string[]): Promise<void>;
  purgeOutfitsDeletedBefore(timestamp: number): Promise<void>;
  /** Removes every outfit, soft-deleted ones included, and resets the settings. */
  deleteAllData(): Promise<void>;
}
