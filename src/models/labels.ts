import { addDays, formatDate, getYearMonth, isSameYear } from './calendarDate';
import type { CalendarDate, DateRange } from './calendarDate';

/** Returns "Today" or "Tomorrow", or null for any other date. */
export function getRelativeDayName(date: CalendarDate, today: CalendarDate): string | null {
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : null;
}

/** "Thu 14 Jan", with the year when it differs from the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, isSameYear(date, today) ? 'ccc d LLL' : 'ccc d LLL yyyy');
}

/** "Thursday 14 January". */
export function formatLongDate(date: CalendarDate): string {
  return formatDate(date, 'cccc d LLLL');
}

/** The shortest unambiguous label for an upcoming `date`. */
export function formatHangerDate(date: CalendarDate, today: CalendarDate): string {
  const relativeDayName = getRelativeDayName(date, today);
  if (relativeDayName) return relativeDayName;
  if (date <= addDays(today, 6)) return formatDate(date, 'ccc d');
  return formatDate(date, isSameYear(date, today) ? 'ccc d LLL' : 'd LLL yyyy');
}

/** "11–17 Jan", or "28 Dec – 3 Jan" across two months. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  const endLabel = formatDate(endDate, 'd LLL');
  return getYearMonth(startDate) === getYearMonth(endDate)
    ? `${formatDate(startDate, 'd')}–${endLabel}`
    : `${formatDate(startDate, 'd LLL')} – ${endLabel}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 look" or "1,200 looks". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}
