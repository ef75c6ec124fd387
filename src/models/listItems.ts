import { getYearMonth } from './calendarDate';
import type { CalendarDate } from './calendarDate';
import type { Outfit, WornOutfit } from './outfit';

interface SectionHeader {
  /** The section key: a date in All, a `YYYY-MM` month in Worn. Never equal to an outfit ID. */
  id: string;
  /** The date of the section's first outfit. */
  sectionDate: CalendarDate;
  outfitCount: number;
}

export type ListItem<T extends Outfit> = SectionHeader | T;

export function isSectionHeader(item: ListItem<Outfit>): item is SectionHeader {
  return 'sectionDate' in item;
}

function insertSectionHeaders<T extends Outfit>(
  sortedOutfits: T[],
  getDate: (outfit: T) => CalendarDate,
  getSectionKey: (date: CalendarDate) => string,
): ListItem<T>[] {
  const items: ListItem<T>[] = [];
  let header: SectionHeader | undefined;
  for (const outfit of sortedOutfits) {
    const date = getDate(outfit);
    const sectionKey = getSectionKey(date);
    if (header?.id !== sectionKey) {
      header = { id: sectionKey, sectionDate: date, outfitCount: 0 };
      items.push(header);
    }
    header.outfitCount += 1;
    items.push(outfit);
  }
  return items;
}

export function groupByPlannedDate(sortedOutfits: Outfit[]): ListItem<Outfit>[] {
  return insertSectionHeaders(
    sortedOutfits,
    (outfit) => outfit.plannedDate,
    (date) => date,
  );
}

export function groupByWornMonth(sortedOutfits: WornOutfit[]): ListItem<WornOutfit>[] {
  return insertSectionHeaders(sortedOutfits, (outfit) => outfit.wornDate, getYearMonth);
}

/** Returns the index of the first header on or after `date` in ascending `items`, or -1. */
export function findSectionIndex(items: ListItem<Outfit>[], date: CalendarDate): number {
  return items.findIndex((item) => isSectionHeader(item) && item.sectionDate >= date);
}

export function countOverdueOutfits(sortedOutfits: Outfit[], today: CalendarDate): number {
  const upcomingIndex = sortedOutfits.findIndex((outfit) => outfit.plannedDate >= today);
  return upcomingIndex === -1 ? sortedOutfits.length : upcomingIndex;
}
