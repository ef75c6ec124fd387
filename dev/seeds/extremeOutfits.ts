import type { CalendarDate } from '@/models/calendarDate';
import type { Outfit } from '@/models/outfit';

import { buildSeedOutfits } from './buildSeedOutfits';
import type { SeedRow } from './buildSeedOutfits';

const LONGEST_TITLE = 'Midnight blue double-breasted blazer with wide cream trouser';
const LONGEST_NOTES = 'Steam the lapels and pack the gold hoops for later. '
  .repeat(10)
  .slice(0, 500);

const TEXT_ROWS: SeedRow[] = [
  [0, 'planned', LONGEST_TITLE, 'Work', LONGEST_NOTES],
  [0, 'planned', '紺のブレザーと白いシャツとベージュのパンツ', 'Evening'],
  [0, 'planned', 'Party 👗✨ with the 👩‍👩‍👧', 'Casual'],
  [0, 'planned', 'W'.repeat(60), 'Workout'],
  [0, 'planned', 'فستان أسود طويل', 'Evening'],
  [0, 'worn', 'Льняной костюм', 'Casual'],
  [0, 'worn', LONGEST_TITLE, 'Workout', LONGEST_NOTES],
];

/** The longest texts, other scripts, emoji, and four-digit counts. */
export function createExtremeOutfits(today: CalendarDate): Outfit[] {
  const countRows = Array.from({ length: 1_200 }, (): SeedRow => [0, 'worn', 'Navy suit', 'Work']);
  return buildSeedOutfits(today, [...countRows, ...TEXT_ROWS]);
}
