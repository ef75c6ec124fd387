import type { CalendarDate } from './calendarDate';

export const OCCASIONS = ['Casual', 'Work', 'Evening', 'Workout'] as const;
export type Occasion = (typeof OCCASIONS)[number];

/** The number of upcoming outfits that the rail shows. */
export const RAIL_CAPACITY = 5;

/** The columns that the outfit form edits. */
export interface OutfitFields {
  title: string;
  occasion: Occasion;
  plannedDate: CalendarDate;
  notes: string | null;
}

export const OUTFIT_FIELD_NAMES = ['title', 'occasion', 'plannedDate', 'notes'] as const;

export interface Outfit extends OutfitFields {
  id: string;
  status: 'planned' | 'worn';
  wornDate: CalendarDate | null;
  /** Epoch milliseconds, as are `updatedAt` and `deletedAt`. */
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
}

export interface WornOutfit extends Outfit {
  status: 'worn';
  wornDate: CalendarDate;
}

export function isWornOutfit(outfit: Outfit): outfit is WornOutfit {
  return outfit.status === 'worn';
}

/** Returns the entries of `fields` that differ from `savedFields`. */
export function getChangedFields(
  savedFields: OutfitFields,
  fields: Partial<OutfitFields>,
): Partial<OutfitFields> {
  const changedNames = OUTFIT_FIELD_NAMES.filter(
    (name) => fields[name] !== undefined && fields[name] !== savedFields[name],
  );
  return Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
}
