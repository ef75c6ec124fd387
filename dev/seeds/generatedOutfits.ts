import type { CalendarDate } from '@/models/calendarDate';
import { OCCASIONS } from '@/models/outfit';
import type { Outfit } from '@/models/outfit';

import { buildSeedOutfits } from './buildSeedOutfits';
import type { SeedRow } from './buildSeedOutfits';
import { CURRENT_ROWS } from './sampleOutfits';

const COLORS = 'Navy Camel Écru Olive Rust Black Ivory Plum Teal Grey Coral Sage Café'.split(' ');
const MATERIALS = 'linen wool silk denim cord velvet cotton tweed satin crêpe jersey'.split(' ');
const GARMENTS = 'blazer dress suit jumper skirt coat shirt trousers cardigan'.split(' ');

/** Generated rows keep this distance from today, so the current week is the same at every size. */
const MIN_DAY_DISTANCE = 7;

function selectCyclically<T>(values: readonly T[], index: number): T {
  return values[index % values.length] as T;
}

/** Half of the rows are worn, over ten years. Of the planned half, a fifth are overdue. */
function createGeneratedRow(index: number): SeedRow {
  const title = [COLORS, MATERIALS, GARMENTS]
    .map((words) => selectCyclically(words, index))
    .join(' ');
  const occasion = selectCyclically(OCCASIONS, Math.floor(index / 3));
  const notes =
    index % 3 === 0 ? `With the ${selectCyclically(MATERIALS, index + 4)} scarf` : undefined;
  const scatteredIndex = index * 7919;
  if (index % 2 === 0) {
    return [-MIN_DAY_DISTANCE - (scatteredIndex % 3651), 'worn', title, occasion, notes];
  }
  const dayDistance = MIN_DAY_DISTANCE + (scatteredIndex % 357);
  return [index % 10 === 1 ? -dayDistance : dayDistance, 'planned', title, occasion, notes];
}

export function createGeneratedOutfits(today: CalendarDate, outfitCount: number): Outfit[] {
  const generatedRows = Array.from({ length: outfitCount - CURRENT_ROWS.length }, (_, index) =>
    createGeneratedRow(index),
  );
  return buildSeedOutfits(today, [...CURRENT_ROWS, ...generatedRows]);
}
