import { nextTimeOfDay } from './times';

test.each([
  ['later the same day', '08:00', 'Asia/Tokyo', '2027-02-10T22:59Z', '2027-02-10T23:00Z'],
  ['tomorrow once it has rung', '08:00', 'Asia/Tokyo', '2027-02-10T23:00Z', '2027-02-11T23:00Z'],
  ['at the local time after a change', '08:00', 'Australia/Sydney', '2027-10-02T12:00Z', '2027-10-02T21:00Z'],
  ['moved forward when skipped', '02:30', 'Australia/Sydney', '2027-10-02T12:00Z', '2027-10-02T16:30Z'],
  ['moved past midnight when skipped', '23:30', 'America/Nuuk', '2027-03-28T01:10Z', '2027-03-28T01:30Z'],
  ['the first of a repeated time', '01:30', 'America/New_York', '2027-11-07T04:00Z', '2027-11-07T05:30Z'],
  [
    'never the second of a repeated time',
    '01:30',
    'America/New_York',
    '2027-11-07T05:30Z',
    '2027-11-08T06:30Z',
  ],
])('the next morning reminder is %s', (_, time, zone, after, expected) => {
  expect(nextTimeOfDay(time, zone, Date.parse(after))).toBe(Date.parse(expected));
});
