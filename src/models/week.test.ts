import * as fc from 'fast-check';

import { addDays, isDateInRange } from './calendarDate';
import { getWeekRange } from './week';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const dateArbitrary = fc
  .integer({ min: 0, max: 3_000 })
  .map((dayCount) => addDays('2023-12-25', dayCount));

test.each([
  ['2027-01-17', 'monday', '2027-01-11', '2027-01-17'],
  ['2027-01-17', 'sunday', '2027-01-17', '2027-01-23'],
  ['2027-01-01', 'monday', '2026-12-28', '2027-01-03'],
  ['2028-02-29', 'sunday', '2028-02-27', '2028-03-04'],
])('the week of %s from %s is %s to %s', (today, weekStart, startDate, endDate) => {
  expect(getWeekRange(today, weekStart)).toEqual({ startDate, endDate });
});

test.each([
  ['monday', 1],
  ['sunday', 0],
])(
  'any %s week is seven days from that weekday and contains today',
  (weekStart, expectedWeekday) => {
    const property = fc.property(dateArbitrary, (today) => {
      const week = getWeekRange(today, weekStart);

      expect(new Date(week.startDate).getUTCDay()).toBe(expectedWeekday);
      expect(Date.parse(week.endDate) - Date.parse(week.startDate)).toBe(6 * 86_400_000);
      expect(isDateInRange(today, week)).toBe(true);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  },
);
