import { createCalendarDate, getDateParts } from '@/models/calendarDate';
import type { CalendarDate } from '@/models/calendarDate';

/** Returns local noon, which stays on the same date under any daylight-saving change. */
export function convertToNativeDate(date: CalendarDate): Date {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day, 12);
}

export function convertFromNativeDate(date: Date): CalendarDate {
  return createCalendarDate({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  });
}
