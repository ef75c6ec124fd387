import { addDays } from '@/models/calendarDate';
import type { CalendarDate } from '@/models/calendarDate';
import type { Occasion, Outfit } from '@/models/outfit';

/** `dayOffset` is relative to today. */
export type SeedRow = [
  dayOffset: number,
  status: Outfit['status'],
  title: string,
  occasion: Occasion,
  notes?: string,
];

export function buildSeedOutfits(today: CalendarDate, rows: SeedRow[]): Outfit[] {
  const dayOffsets = new Set(rows.map(([dayOffset]) => dayOffset));
  const datesByOffset = new Map([...dayOffsets].map((offset) => [offset, addDays(today, offset)]));
  return rows.map(([dayOffset, status, title, occasion, notes], index) => {
    const date = datesByOffset.get(dayOffset) ?? today;
    return {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      title,
      occasion,
      plannedDate: date,
      notes: notes ?? null,
      status,
      wornDate: status === 'worn' ? date : null,
      createdAt: index,
      updatedAt: index,
      deletedAt: null,
    };
  });
}
