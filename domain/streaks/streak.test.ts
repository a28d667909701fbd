import fc from 'fast-check';

import { at } from '@/tests/support/domainSamples';

import { SYNC_WINDOW } from '../input/limits';
import { addDays, HOUR, localDate, MINUTE } from '../time';
import {
  isCounted,
  NO_STREAK,
  sharedStreak,
  sharedStreakAt,
  streakOf,
  streakOn,
  withCountedDate,
} from './streak';

const inMay = (...days: number[]) => days.map((day) => addDays('2027-04-30', day));

/** Walks the calendar a day at a time. */
function recount(dates: string[], today: string) {
  const counted = new Set(dates);
  const runEndingOn = (date: string): number => (counted.has(date) ? 1 + runEndingOn(addDays(date, -1)) : 0);
  const newest = [...dates].sort().at(-1);
  return {
    current: newest && newest >= addDays(today, -1) ? runEndingOn(newest) : 0,
    best: Math.max(0, ...dates.map(runEndingOn)),
  };
}

test.each([
  ['no history is no streak', [], 0, 0],
  ['today adds to the run before it', [8, 9, 10], 3, 3],
  ['a run through yesterday still stands', [7, 8, 9], 3, 3],
  ['a whole day missed ends the run and keeps the best', [6, 7, 8], 0, 3],
  ['a day after a gap starts again at one', [6, 7, 8, 10], 1, 3],
  ['several completions on a day count once', [10, 9, 10, 9], 2, 2],
  ['a date reached before a move west stays counted', [10, 11], 2, 2],
])('%s', (_, days, current, best) => {
  expect(streakOf(inMay(...days), '2027-05-10')).toEqual({ current, best });
});

test('a late date joins the runs on either side of it', () => {
  const apart = inMay(6, 7, 8, 10).reduce(withCountedDate, NO_STREAK);
  expect(inMay(8, 9, 10).map((date) => isCounted(apart, date))).toEqual([true, false, true]);
  expect(withCountedDate(apart, '2027-05-09')).toEqual({
    runs: [{ from: '2027-05-06', to: '2027-05-10' }],
    best: 5,
  });
});

test('the record stays small however long the history', () => {
  const everyOtherDay = Array.from({ length: 500 }, (_, index) => 10 + 2 * index);
  const record = inMay(1, 2, 3, ...everyOtherDay).reduce(withCountedDate, NO_STREAK);
  expect(record.runs.length).toBeLessThan(10);
  expect(record.best).toBe(3);
});

test('any dates in any order give the streak of a recount', () => {
  const day = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(fc.array(day, { maxLength: 60, size: 'max' }), day, (days, todaysDay) => {
      const today = addDays('2027-05-05', todaysDay);
      expect(streakOf(inMay(...days), today)).toEqual(recount(inMay(...days), today));
    }),
    { seed: 2 },
  );
});

test('with late syncs, zone switches and clock changes, owner and peers see the streak of a recount', () => {
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'America/New_York',
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
  );
  const span = (most: number) => fc.noBias(fc.nat(most / MINUTE)).map((minutes) => minutes * MINUTE);
  const completions = fc.array(fc.record({ zone, pause: span(40 * HOUR), delay: span(SYNC_WINDOW) }), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(completions, zone, span(72 * HOUR), (made, lastZone, wait) => {
      let madeAt = at('2027-03-10T00:00Z');
      const arrivals = made
        .map(({ zone, pause, delay }) => {
          madeAt += pause;
          return { date: localDate(madeAt, zone), arrivesAt: madeAt + delay };
        })
        .sort((a, b) => a.arrivesAt - b.arrivesAt);
      const dates = arrivals.map(({ date }) => date);
      const record = dates.reduce(withCountedDate, NO_STREAK);
      const sharedAt = arrivals.at(-1)?.arrivesAt ?? madeAt;
      const shared = sharedStreak('ann', record, localDate(sharedAt, lastZone), lastZone);

      const today = localDate(sharedAt + wait, lastZone);
      expect(streakOn(record, today)).toEqual(recount(dates, today));
      expect({ current: sharedStreakAt(shared, sharedAt + wait), best: shared.best }).toEqual(
        recount(dates, today),
      );
    }),
    { seed: 3, numRuns: 300 },
  );
});

test("a peer sees the streak end at its owner's midnight, without the server", () => {
  const record = { runs: [{ from: '2027-02-06', to: '2027-02-09' }], best: 4 };
  const shared = sharedStreak('ann', record, '2027-02-09', 'Asia/Kolkata');
  expect(sharedStreakAt(shared, at('2027-02-10T18:29:59Z'))).toBe(4);
  expect(sharedStreakAt(shared, at('2027-02-10T18:30Z'))).toBe(0);
  expect(shared.best).toBe(4);
});
