import fc from 'fast-check';

import { at } from '@/tests/support/domainSamples';

import {
  addDays,
  dayEnd,
  daysBetween,
  dayStart,
  HOUR,
  isLocalDate,
  isLocalTime,
  isZone,
  localDate,
  localTime,
  MINUTE,
  weekdayOf,
  zonedInstant,
} from '.';

test.each([
  ['2027-09-01T00:30Z', 'America/New_York', '2027-08-31', '20:30'],
  ['2027-02-10T18:29:59.999Z', 'Asia/Kolkata', '2027-02-10', '23:59'],
  ['2027-02-10T18:30Z', 'Asia/Kolkata', '2027-02-11', '00:00'],
  ['2027-12-31T10:00Z', 'Pacific/Kiritimati', '2028-01-01', '00:00'],
  ['2028-03-01T10:59Z', 'Pacific/Pago_Pago', '2028-02-29', '23:59'],
])('%s in %s is %s at %s', (instant, zone, date, time) => {
  expect([localDate(at(instant), zone), localTime(at(instant), zone)]).toEqual([date, time]);
});

test.each([
  ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30Z'],
  ['2027-10-03', '02:30', 'Australia/Sydney', '2027-10-02T16:30Z'],
  ['2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45Z'],
  ['2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00Z'],
])('a skipped time moves forward by the gap: %s %s in %s', (date, time, zone, instant) => {
  expect(zonedInstant(date, time, zone)).toBe(at(instant));
});

test.each([
  ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30Z'],
  ['2027-04-04', '02:30', 'Australia/Sydney', '2027-04-03T15:30Z'],
  ['2027-11-07', '00:00', 'America/Havana', '2027-11-07T04:00Z'],
])('a time that occurs twice means the first: %s %s in %s', (date, time, zone, instant) => {
  expect(zonedInstant(date, time, zone)).toBe(at(instant));
});

test('a day with a clock change has 23 or 25 hours', () => {
  const hoursOn = (date: string) => (dayEnd(date, 'Europe/Berlin') - dayStart(date, 'Europe/Berlin')) / HOUR;
  expect(['2027-03-27', '2027-03-28', '2027-10-31'].map(hoursOn)).toEqual([24, 23, 25]);
});

test('around a clock change every instant lies in its own day, and its wall time leads back to it', () => {
  const change = fc.constantFrom(
    ['America/New_York', '2027-03-14T07:00Z'],
    ['America/New_York', '2027-11-07T06:00Z'],
    ['America/Santiago', '2027-04-04T03:00Z'],
    ['America/Santiago', '2027-09-05T04:00Z'],
    ['America/Havana', '2027-11-07T05:00Z'],
    ['America/Nuuk', '2027-03-28T01:00Z'],
    ['Pacific/Chatham', '2027-04-03T14:00Z'],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  );
  fc.assert(
    fc.property(change, fc.integer({ min: -120, max: 120 }), ([zone, changesAt], quarters) => {
      const instant = at(changesAt) + quarters * 15 * MINUTE;
      const date = localDate(instant, zone);
      expect(dayStart(date, zone)).toBeLessThanOrEqual(instant);
      expect(dayEnd(date, zone)).toBeGreaterThan(instant);
      expect([instant, instant - HOUR]).toContain(zonedInstant(date, localTime(instant, zone), zone));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('dates count across months, years and leap days', () => {
  expect([addDays('2027-12-31', 1), addDays('2028-03-01', -1)]).toEqual(['2028-01-01', '2028-02-29']);
  expect(daysBetween('2028-02-28', '2028-03-01')).toBe(2);
});

test('weekdays run from 1 on Monday to 7 on Sunday', () => {
  expect(['2027-02-08', '2027-02-13', '2027-02-14'].map(weekdayOf)).toEqual([1, 6, 7]);
});

test('only real dates, times and zones are recognised', () => {
  expect(['2028-02-29', '2027-02-29', '2027-13-01', '2027-2-1', ''].filter(isLocalDate)).toEqual([
    '2028-02-29',
  ]);
  expect(['00:00', '23:59', '24:00', '8:00', '12:60'].filter(isLocalTime)).toEqual(['00:00', '23:59']);
  expect(['UTC', 'Europe/Kyiv', 'Mars/Olympus', '+02:00', ''].filter(isZone)).toEqual(['UTC', 'Europe/Kyiv']);
});

test.each([
  ['03/10/2027, 12:05:00\u202fAM', '00:05'],
  ['03/10/2027, 12:05:00\u202fPM', '12:05'],
  ['03/10/2027, 9:05:00 pm', '21:05'],
])('a phone that insists on writing %s is read as %s', (written, time) => {
  const format = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get').mockReturnValue(() => written);
  const read = localTime(at(`2027-03-10T${time}Z`), 'UTC');
  format.mockRestore();
  expect(read).toBe(time);
});
