import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';

import { formatAgo, formatClock, formatDate, formatDeadline } from './dates';
import { formatCountdown, formatTimer } from './durations';
import { initialsOf } from './initials';
import { formatWeekdays, weekOrder } from './weekdays';
import { listNames } from './words';

const mockCalendar = { uses24hourClock: true, firstWeekday: 2 };
jest.mock('expo-localization', () => ({ getCalendars: () => [mockCalendar] }));

const NOW = Date.parse('2027-01-07T22:00:00Z');

beforeEach(() => {
  Object.assign(mockCalendar, { uses24hourClock: true, firstWeekday: 2 });
});

it('names the day in the given zone', () => {
  expect(formatDeadline(NOW + 2 * HOUR, NOW, 'America/New_York')).toBe('Today, 19:00');
  expect(formatDeadline(NOW + 2 * HOUR, NOW, 'Europe/Berlin')).toBe('Tomorrow, 01:00');
  expect(formatDeadline(NOW + 2 * HOUR, NOW, 'Asia/Kolkata')).toBe('Today, 05:30');
});

it('gives the year only when it is another one', () => {
  expect(formatDate('2027-01-11', '2027-01-07')).toBe('Mon 11 Jan');
  expect(formatDate('2026-12-30', '2027-01-07')).toBe('Wed 30 Dec 2026');
  expect(formatDate('2026-12-31', '2027-01-01')).toBe('Yesterday');
});

it('shows midnight and noon on a 12-hour device', () => {
  mockCalendar.uses24hourClock = false;
  expect(['00:05', '12:00', '18:30'].map(formatClock)).toEqual([
    '12:05\u00a0AM',
    '12:00\u00a0PM',
    '6:30\u00a0PM',
  ]);
});

it.each([
  [-5 * SECOND, 'Just now'],
  [5 * MINUTE, '5 min ago'],
  [DAY - 1, '23 h ago'],
  [DAY, 'Yesterday'],
  [3 * DAY, 'Mon 4 Jan'],
])('says that %d ms ago is "%s"', (elapsed, words) => {
  expect(formatAgo(NOW - elapsed, NOW, 'UTC')).toBe(words);
});

it.each([
  [0, 'Time is up'],
  [1, '1 s left'],
  [MINUTE - 1, '59 s left'],
  [2 * HOUR - 1, '1 h 59 min left'],
  [2 * HOUR, '2 h left'],
  [DAY, '1 day left'],
  [2 * DAY + 3 * HOUR, '2 days 3 h left'],
])('counts %d ms down as "%s"', (left, words) => {
  expect(formatCountdown(NOW + left, NOW)).toBe(words);
});

it('shows zero on a timer only once no time is left', () => {
  expect([180 * MINUTE, 1150 * SECOND, 1, -SECOND].map(formatTimer)).toEqual([
    '180:00',
    '19:10',
    '00:01',
    '00:00',
  ]);
});

it('starts the week where the device does', () => {
  expect(formatWeekdays([7, 1, 3])).toBe('Mon, Wed, Sun');
  mockCalendar.firstWeekday = 1;
  expect(weekOrder()).toEqual([7, 1, 2, 3, 4, 5, 6]);
  expect(formatWeekdays([1, 3, 7])).toBe('Sun, Mon, Wed');
  expect(formatWeekdays([6, 7])).toBe('Weekends');
  expect(formatWeekdays([2])).toBe('Tuesdays');
});

it.each([
  ['  maya  van okafor ', 'MO'],
  ['e\u0301lodie', 'É'],
  ['иван петров', 'ИП'],
  ['山田 太郎', '山'],
  ['👩🏽‍🚀 Ann', '👩🏽‍🚀'],
  ['🇧🇷🇵🇹', '🇧🇷'],
  ['Sam 🔥', 'S'],
  ['', ''],
])('takes the initials of "%s" as "%s"', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test.each([
  [['Ann'], 1, 'Ann'],
  [['You', 'Ann'], 2, 'You and Ann'],
  [['You', 'Ann'], 3, 'You, Ann and 1 other'],
  [['You', 'Ann'], 150, 'You, Ann and 148 others'],
])('%j of %i read "%s"', (names, total, sentence) => {
  expect(listNames(names, total)).toBe(sentence);
});
