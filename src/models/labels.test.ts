import { Settings } from 'luxon';

import { addDays } from './calendarDate';
import { formatDateRange, formatHangerDate, formatShortDate } from './labels';

const TODAY = '2027-01-14';

test.each([
  ['2027-01-14', 'Today'],
  ['2027-01-15', 'Tomorrow'],
  ['2027-01-20', 'Wed 20'],
  ['2027-01-21', 'Thu 21 Jan'],
  ['2028-01-03', '3 Jan 2028'],
])('the hanger label for %s is "%s"', (date, expectedLabel) => {
  expect(formatHangerDate(date, TODAY)).toBe(expectedLabel);
});

test('a range across two months names both', () => {
  expect(formatDateRange({ startDate: '2026-12-28', endDate: '2027-01-03' })).toBe(
    '28 Dec – 3 Jan',
  );
});

describe('under a Thai locale with its own calendar and digits', () => {
  beforeEach(() => {
    Settings.defaultLocale = 'th-TH-u-ca-buddhist-nu-thai';
  });
  afterEach(() => {
    Settings.defaultLocale = null;
  });

  test('stored dates are ASCII Gregorian', () => {
    expect(addDays(TODAY, 1)).toBe('2027-01-15');
  });

  test('labels are English', () => {
    expect(formatShortDate('2028-01-03', TODAY)).toBe('Mon 3 Jan 2028');
  });
});
