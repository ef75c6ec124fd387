import type { CalendarDate } from '@/models/calendarDate';
import type { Outfit } from '@/models/outfit';

import { buildSeedOutfits } from './buildSeedOutfits';
import type { SeedRow } from './buildSeedOutfits';

/** Every row within a week of today, and the whole rail. */
export const CURRENT_ROWS: SeedRow[] = [
  [-6, 'planned', 'Camel coat and loafers', 'Casual'],
  [-5, 'worn', 'Yoga set', 'Workout'],
  [-3, 'worn', 'Cord overshirt', 'Casual', 'Over the grey tee'],
  [-2, 'worn', 'Grey knit dress', 'Work', 'Black boots'],
  [0, 'planned', 'Blue blazer', 'Work', 'White shirt, tan belt'],
  [1, 'planned', 'Black slip dress', 'Evening', 'Gold hoops'],
  [2, 'planned', 'Breton top and jeans', 'Casual'],
  [3, 'planned', 'Park run layers', 'Workout', 'Gloves if it is frosty'],
  [4, 'planned', 'Cream silk blouse', 'Work', 'Needs ironing'],
];

const OTHER_ROWS: SeedRow[] = [
  [6, 'planned', 'Pleated midi skirt', 'Work'],
  [9, 'planned', 'Emerald wrap dress', 'Evening', 'For the birthday dinner'],
  [16, 'planned', 'Denim jacket', 'Casual'],
  [-10, 'worn', 'Navy suit', 'Work', 'Oxblood brogues'],
  [
    -14,
    'worn',
    'Green velvet jacket',
    'Evening',
    'Black trousers and the patent loafers. Warm enough without a coat.',
  ],
  [-16, 'worn', 'Fair Isle jumper', 'Casual'],
  [-19, 'worn', 'Yoga set', 'Workout'],
  [-20, 'worn', 'Fair Isle jumper', 'Casual'],
  [-24, 'worn', 'Navy suit', 'Work'],
  [-27, 'worn', 'Green velvet jacket', 'Evening'],
  [-30, 'worn', 'Charcoal roll neck', 'Work'],
  [-33, 'worn', 'Fair Isle jumper', 'Casual'],
  [-38, 'worn', 'Navy suit', 'Work'],
  [-41, 'worn', 'Trail run kit', 'Workout'],
  [-45, 'worn', 'Navy suit', 'Work'],
  [-48, 'worn', 'Burgundy satin skirt', 'Evening'],
  [-52, 'worn', 'Cord overshirt', 'Casual'],
];

export function createSampleOutfits(today: CalendarDate): Outfit[] {
  return buildSeedOutfits(today, [...CURRENT_ROWS, ...OTHER_ROWS]);
}
