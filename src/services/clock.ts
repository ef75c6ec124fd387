import { createCalendarDate } from '@/models/calendarDate';
import type { CalendarDate } from '@/models/calendarDate';

export interface Clock {
  /** Epoch milliseconds. */
  getTimestamp(): number;
  /** The date in the device's current time zone. */
  getToday(): CalendarDate;
  getMillisecondsUntilTomorrow(): number;
}

const MILLISECONDS_PER_MINUTE = 60_000;
/** Exceeds the longest day that a daylight-saving change produces. */
const MAX_MINUTES_PER_DAY = 27 * 60;

// On Hermes, Date keeps its old offset after a time-zone change. A new formatter reads the current
// zone, and en-US yields a Gregorian M/D/YYYY in ASCII digits under any device locale.
function createDateFormatter(): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', { year: 'numeric', month: 'numeric', day: 'numeric' });
}

export const systemClock: Clock = {
  getTimestamp: () => Date.now(),

  getToday() {
    const [month, day, year] = createDateFormatter().format(Date.now()).split('/');
    return createCalendarDate({ year: Number(year), month: Number(month), day: Number(day) });
  },

  // Binary search for the first minute with another date: a day does not always have 24 hours.
  getMillisecondsUntilTomorrow() {
    const formatter = createDateFormatter();
    const timestamp = Date.now();
    const currentDateText = formatter.format(timestamp);
    let todayMinute = Math.floor(timestamp / MILLISECONDS_PER_MINUTE);
    let tomorrowMinute = todayMinute + MAX_MINUTES_PER_DAY;
    while (tomorrowMinute - todayMinute > 1) {
      const middleMinute = Math.floor((todayMinute + tomorrowMinute) / 2);
      if (formatter.format(middleMinute * MILLISECONDS_PER_MINUTE) === currentDateText) {
        todayMinute = middleMinute;
      } else {
        tomorrowMinute = middleMinute;
      }
    }
    return tomorrowMinute * MILLISECONDS_PER_MINUTE - timestamp;
  },
};
