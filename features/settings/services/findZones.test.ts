import { zoneField } from '@/domain/input/fields';

import { findZones } from './findZones';
import { formatOffset } from './zoneWords';

const [JANUARY, JULY] = [Date.parse('2027-01-15'), Date.parse('2027-07-15')];

const zones = (query: string, now = JANUARY, pinned?: string[]) =>
  findZones(query, now, pinned).map(({ zone }) => zone);

test.each([
  ['  NEW  york ', 'America/New_York'],
  ['newyork', 'America/New_York'],
  ['America/New_York', 'America/New_York'],
  ['EST', 'America/New_York'],
  ['Detroit', 'America/New_York'],
  ['San Francisco, USA', 'America/Los_Angeles'],
  ['pacific standard time', 'America/Los_Angeles'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['zürich', 'Europe/Zurich'],
  ['İstanbul', 'Europe/Istanbul'],
  ['lodz', 'Europe/Warsaw'],
  ['UK', 'Europe/London'],
  ['london', 'Europe/London'],
  ['kiev', 'Europe/Kyiv'],
  ['india', 'Asia/Kolkata'],
  ['Mumbai', 'Asia/Kolkata'],
  ['ｔｏｋｙｏ', 'Asia/Tokyo'],
  ["cote d'ivoire", 'Africa/Abidjan'],
  ['St. John’s', 'America/St_Johns'],
  ['Rio', 'America/Sao_Paulo'],
  ['rio b', 'America/Rio_Branco'],
  ['Hawaii', 'Pacific/Honolulu'],
  ['hawa', 'Pacific/Honolulu'],
  ['Alaska', 'America/Anchorage'],
  ['Brazil', 'America/Sao_Paulo'],
  ['Australia', 'Australia/Sydney'],
  ['Russia', 'Europe/Moscow'],
  ['Spain', 'Europe/Madrid'],
  ['Portugal', 'Europe/Lisbon'],
  ['Chile', 'America/Santiago'],
  ['Mexico', 'America/Mexico_City'],
  ['utc', 'UTC'],
  ['GMT+5:45', 'Asia/Kathmandu'],
])('"%s" finds %s first', (query, zone) => {
  expect(zones(query)[0]).toBe(zone);
});

test.each(['UTC+5:30', 'gmt + 05:30', '+0530', '+5.5', '5.30'])('"%s" is an offset', (query) => {
  expect(zones(query)).toEqual(['Asia/Colombo', 'Asia/Kolkata']);
});

test('an offset means the one in force, as the list shows it', () => {
  expect(formatOffset('America/St_Johns', JANUARY)).toBe('UTC−3:30');
  expect(zones('UTC−3:30')).toEqual(['America/St_Johns']);
  expect(zones('-8')).toContain('America/Los_Angeles');
  expect(zones('-8', JULY)).not.toContain('America/Los_Angeles');
});

test('with no query the pinned zones lead the whole list, and the server accepts every one', () => {
  const all = zones('', JANUARY, ['America/Detroit', 'Asia/Tokyo']);
  expect(all.slice(0, 3)).toEqual(['America/Detroit', 'Asia/Tokyo', 'Africa/Abidjan']);
  expect(new Set(all).size).toBe(all.length);
  expect(all.filter((zone) => zoneField.safeParse(zone).data !== zone)).toEqual([]);
});

test.each(['Atlantis', '[*\\', 'x'.repeat(10_000)])('what names no zone finds none (%#)', (query) => {
  expect(zones(query)).toEqual([]);
});
