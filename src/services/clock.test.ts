import * as fc from 'fast-check';
import { DateTime } from 'luxon';

import { setDeviceTimeZone } from '../../test/support/timeZone';

import { systemClock } from './clock';

const HOUR_MS = 3_600_000;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

const zoneArbitrary = fc.constantFrom(
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Europe/London',
);
/** Two days either side of a year end, a leap day, and the zones' daylight-saving changes. */
const timestampArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2027-01-01',
      '2028-02-29',
      '2027-03-28',
      '2027-04-04',
      '2027-09-05',
      '2027-10-03',
      '2027-10-31',
    ),
    fc.integer({ min: -48 * HOUR_MS, max: 48 * HOUR_MS }),
  )
  .map(([date, offsetMs]) => Date.parse(date) + offsetMs);

function setDeviceTime(timeZone, time) {
  jest.useFakeTimers({ now: new Date(time) });
  setDeviceTimeZone(timeZone);
}

function getLocalDate(timestamp, zone) {
  return DateTime.fromMillis(timestamp, { zone }).toISODate();
}

test('today is the local date in any zone', () => {
  const property = fc.property(zoneArbitrary, timestampArbitrary, (zone, timestamp) => {
    setDeviceTime(zone, timestamp);

    expect(systemClock.getToday()).toBe(getLocalDate(timestamp, zone));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the midnight timeout ends at the first millisecond of the next local date', () => {
  const property = fc.property(zoneArbitrary, timestampArbitrary, (zone, timestamp) => {
    setDeviceTime(zone, timestamp);

    const midnight = timestamp + systemClock.getMillisecondsUntilTomorrow();

    expect(getLocalDate(midnight - 1, zone)).toBe(systemClock.getToday());
    expect(getLocalDate(midnight, zone)).not.toBe(systemClock.getToday());
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['2027-03-28T00:00:00Z', 23],
  ['2027-10-30T23:00:00Z', 25],
])('the London day that starts at %s lasts %i hours', (time, expectedHourCount) => {
  setDeviceTime('Europe/London', time);

  expect(systemClock.getMillisecondsUntilTomorrow()).toBe(expectedHourCount * HOUR_MS);
});
