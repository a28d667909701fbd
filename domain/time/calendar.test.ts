import { datesOf, shiftMonth, weeksOfMonth } from './calendar';

test('months step across years, and February has its leap day', () => {
  expect([shiftMonth('2027-01', -1), shiftMonth('2027-12', 1), shiftMonth('2027-03', -23)]).toEqual([
    '2026-12',
    '2028-01',
    '2025-04',
  ]);
  expect([datesOf('2027-02').at(-1), datesOf('2028-02').at(-1)]).toEqual(['2027-02-28', '2028-02-29']);
});

test.each([
  ['Monday', 1, 6, 6],
  ['Saturday', 6, 1, 5],
  ['Sunday', 7, 0, 5],
])(
  'a month that begins on a Sunday is laid out for weeks that start on %s',
  (_, firstWeekday, column, rows) => {
    const weeks = weeksOfMonth('2027-08', firstWeekday);
    expect(weeks.map((week) => week.length)).toEqual(Array(rows).fill(7));
    expect(weeks[0]?.indexOf('2027-08-01')).toBe(column);
    expect(weeks.flat().filter(Boolean)).toEqual(datesOf('2027-08'));
  },
);
