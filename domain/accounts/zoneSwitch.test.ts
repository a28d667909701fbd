import { NO_STREAK, withCountedDate } from '../streaks/streak';
import { streakEndedBySwitch, switchEndsUncountedDay } from './zoneSwitch';

test.each([
  ['to where it is still today', 'America/New_York', 'Europe/Berlin', '2027-05-10T12:00Z', [], false],
  ['to where it is tomorrow', 'America/New_York', 'Europe/Berlin', '2027-05-10T23:00Z', [], true],
  ['once today is counted', 'America/New_York', 'Europe/Berlin', '2027-05-10T23:00Z', ['2027-05-10'], false],
  ['to where it is yesterday', 'America/New_York', 'America/Los_Angeles', '2027-05-11T05:00Z', [], false],
  ['over a whole date', 'Pacific/Pago_Pago', 'Pacific/Kiritimati', '2027-05-11T10:30Z', ['2027-05-10'], true],
])('a switch %s', (_, timezone, zone, now, counted, ends) => {
  const streak = counted.reduce(withCountedDate, NO_STREAK);
  expect(switchEndsUncountedDay({ timezone, streak }, zone, Date.parse(now))).toBe(ends);
});

test.each([
  ['ends a streak that stops at Wednesday', ['2027-05-11', '2027-05-12'], 2],
  ['keeps one that has Thursday', ['2027-05-12', '2027-05-13'], 0],
  ['keeps one that began on Friday, before a switch back', ['2027-05-14'], 0],
])('going from Thursday in Los Angeles to Friday in Tokyo %s', (_, counted, ended) => {
  const account = { timezone: 'America/Los_Angeles', streak: counted.reduce(withCountedDate, NO_STREAK) };
  expect(streakEndedBySwitch(account, 'Asia/Tokyo', Date.parse('2027-05-14T04:00Z'))).toBe(ended);
});
