import { DateTime } from 'luxon';

/** A local Gregorian date as `YYYY-MM-DD`, with no time zone. String order is date order. */
export type CalendarDate = string;

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

// With this zone and locale luxon makes no Intl call. Through Intl, Hermes on iOS returns null
// month and weekday names in some locales.
const LUXON_OPTIONS = { zone: 'utc', locale: 'en-US' };
const ISO_DATE_FORMAT = 'yyyy-MM-dd';

function parseDate(date: CalendarDate): DateTime {
  return DateTime.fromISO(date, LUXON_OPTIONS);
}

export function createCalendarDate(parts: DateParts): CalendarDate {
  return DateTime.fromObject(parts, LUXON_OPTIONS).toFormat(ISO_DATE_FORMAT);
}

export function getDateParts(date: CalendarDate): DateParts {
  const { year, month, day } = parseDate(date);
  return { year, month, day };
}

export function isCalendarDate(value: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) && parseDate(value).isValid;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return parseDate(date).plus({ days: dayCount }).toFormat(ISO_DATE_FORMAT);
}

/** Returns the ISO weekday: 1 for Monday to 7 for Sunday. */
export function getWeekday(date: CalendarDate): number {
  return parseDate(date).weekday;
}

/** Formats `date` in English with a luxon `pattern`. Costly on Hermes: call it for visible rows only. */
export function formatDate(date: CalendarDate, pattern: string): string {
  return parseDate(date).toFormat(pattern);
}

export function isSameYear(firstDate: CalendarDate, secondDate: CalendarDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** Returns `YYYY-MM`. */
export function getYearMonth(date: CalendarDate): string {
  return date.slice(0, 7);
}

export function isDateInRange(date: CalendarDate, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}

export function clampDate(date: CalendarDate, { startDate, endDate }: DateRange): CalendarDate {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}
