import { addDays, getWeekday } from './calendarDate';
import type { CalendarDate, DateRange } from './calendarDate';
import { isWornOutfit } from './outfit';
import type { Outfit, WornOutfit } from './outfit';
import type { WeekStart } from './settings';

export const DAYS_PER_WEEK = 7;

export interface WeekCounts {
  /** Outfits of any status whose `plannedDate` is in the week. */
  plannedCount: number;
  /** The subset of those whose status is worn. */
  wornCount: number;
}

export interface WeekDay {
  date: CalendarDate;
  /** Unworn outfits whose `plannedDate` is `date`, in creation order. */
  plannedOutfits: Outfit[];
  /** Outfits whose `wornDate` is `date`, latest first. */
  wornOutfits: WornOutfit[];
}

export function getWeekRange(today: CalendarDate, weekStart: WeekStart): DateRange {
  const firstWeekday = weekStart === 'monday' ? 1 : 7;
  const elapsedDayCount = (getWeekday(today) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDays(today, -elapsedDayCount);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Groups `outfits` by day, preserving their order. */
export function buildWeekDays({ startDate }: DateRange, outfits: Outfit[]): WeekDay[] {
  const plannedOutfits = outfits.filter((outfit) => !isWornOutfit(outfit));
  const wornOutfits = outfits.filter(isWornOutfit);
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
    const date = addDays(startDate, dayIndex);
    return {
      date,
      plannedOutfits: plannedOutfits.filter((outfit) => outfit.plannedDate === date),
      wornOutfits: wornOutfits.filter((outfit) => outfit.wornDate === date),
    };
  });
}
