import { addDays } from './calendarDate';
import type { CalendarDate } from './calendarDate';
import type { Occasion } from './outfit';
import { foldCase, normalizeSearchText } from './search';

const MAX_SUGGESTION_COUNT = 5;
/** Today and the six days before it. */
const RECENT_DAY_COUNT = 7;

/** The latest diary entry with a title, and the number of entries that have that title. */
export interface WornTitleSummary {
  title: string;
  occasion: Occasion;
  notes: string | null;
  wornDate: CalendarDate;
  wornCount: number;
}

export interface OutfitSuggestion extends WornTitleSummary {
  searchText: string;
  isUpcoming: boolean;
}

/**
 * Merges titles that differ only in case, and sorts by `wornCount`, then by recency.
 * `summaries` must be sorted latest first.
 */
export function buildSuggestionIndex(
  summaries: WornTitleSummary[],
  upcomingTitles: string[],
): OutfitSuggestion[] {
  const upcomingKeys = new Set(upcomingTitles.map(foldCase));
  const suggestionsByKey = new Map<string, OutfitSuggestion>();
  for (const summary of summaries) {
    const key = foldCase(summary.title);
    const suggestion = suggestionsByKey.get(key);
    if (suggestion) {
      suggestion.wornCount += summary.wornCount;
    } else {
      const searchText = normalizeSearchText(summary.title);
      suggestionsByKey.set(key, { ...summary, searchText, isUpcoming: upcomingKeys.has(key) });
    }
  }
  // Array.prototype.sort is stable, so equal counts keep the input's recency order.
  return [...suggestionsByKey.values()].sort((first, second) => second.wornCount - first.wornCount);
}

/** Matches `typedTitle`; if that is empty, omits titles that are recently worn or upcoming. */
export function getOutfitSuggestions(
  suggestionIndex: OutfitSuggestion[],
  typedTitle: string,
  today: CalendarDate,
): OutfitSuggestion[] {
  const term = normalizeSearchText(typedTitle.trim());
  const lastEligibleDate = addDays(today, -RECENT_DAY_COUNT);
  return suggestionIndex
    .filter(({ searchText, isUpcoming, wornDate }) =>
      term === '' ? !isUpcoming && wornDate <= lastEligibleDate : searchText.includes(term),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
