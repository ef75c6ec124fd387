import type { CalendarDate, DateRange } from '@/models/calendarDate';
import type { WeekStart } from '@/models/settings';

/** A date picker is open for as long as it is mounted. */
export interface DatePickerProps {
  /** Always inside `range`. */
  initialDate: CalendarDate;
  range: DateRange;
  weekStart: WeekStart;
  onSelect: (date: CalendarDate) => void;
  onDismiss: () => void;
}
