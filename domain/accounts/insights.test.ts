import { at, sampleCommitment } from '@/tests/support/domainSamples';

import type { Completion } from '../commitments/commitment';
import { datesThrough, latestWeeks, ledgerDays, totalsOver, weekdayExtremes } from './insights';

const THURSDAY = '2027-01-07';
const NOTHING = { done: 0, failed: 0, focusMinutes: 0 };

test('with no history every figure is empty', () => {
  expect(totalsOver({})).toEqual(NOTHING);
  expect(latestWeeks({}, THURSDAY, 1, 1)).toEqual([{ start: '2027-01-04', ...NOTHING }]);
  expect(weekdayExtremes({}, THURSDAY)).toBeNull();
});

test('three years add up, and the last 30 days are 30', () => {
  const days = Object.fromEntries(
    datesThrough(THURSDAY, 1096).map((date) => [date, { done: 2, failed: 1, focusMinutes: 25 }]),
  );
  expect(totalsOver(days)).toEqual({ done: 2192, failed: 1096, focusMinutes: 27_400 });
  expect(totalsOver(days, datesThrough(THURSDAY, 30))).toEqual({ done: 60, failed: 30, focusMinutes: 750 });
});

test('weeks start on the device’s first weekday, and run across New Year', () => {
  const days = { '2026-12-31': { done: 1 }, '2027-01-03': { failed: 2 }, '2027-01-04': { done: 4 } };
  expect(latestWeeks(days, THURSDAY, 1, 2)).toMatchObject([
    { start: '2026-12-28', done: 1, failed: 2 },
    { start: '2027-01-04', done: 4, failed: 0 },
  ]);
  expect(latestWeeks(days, THURSDAY, 7, 2)).toMatchObject([
    { start: '2026-12-27', done: 1, failed: 0 },
    { start: '2027-01-03', done: 4, failed: 2 },
  ]);
});

test('weekdays are ranked by the share kept, then by how much stands behind it', () => {
  const days = {
    '2027-01-03': { done: 1, failed: 1 },
    '2027-01-04': { done: 1 },
    '2027-01-05': { done: 3 },
    '2027-01-06': { done: 9, failed: 9 },
    '2027-01-07': { focusMinutes: 50 },
    '2026-01-02': { failed: 20 },
  };
  expect(weekdayExtremes(days, THURSDAY)).toMatchObject({
    strongest: { weekday: 2, done: 3 },
    weakest: { weekday: 3, failed: 9 },
  });
});

test('no weekday is called weakest while all are alike', () => {
  expect(weekdayExtremes({ '2027-01-04': { done: 1 }, '2027-01-05': { done: 5 } }, THURSDAY)).toBeNull();
});

test('an outcome on the device counts once, before and after the ledger has it', () => {
  const zones = { timezone: 'Asia/Tokyo', formerZones: [] };
  const done = sampleCommitment({ state: 'done', completion: { date: THURSDAY } as Completion });
  const held = [
    done,
    done,
    sampleCommitment({ state: 'failed', deadline: at('2027-01-06T20:00Z') }),
    sampleCommitment(),
  ];
  const lastYear = { id: '2026', days: { '2026-12-31': { done: 1 } } };
  const tally = { done: 2, failed: 1, focusMinutes: 25 };

  for (const stored of [{ done: 1, focusMinutes: 25 }, tally]) {
    const years = [{ id: '2027', days: { [THURSDAY]: stored } }, lastYear];
    expect(ledgerDays(years, held, zones)).toEqual({ ...lastYear.days, [THURSDAY]: tally });
  }
});
