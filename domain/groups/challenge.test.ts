import { sampleCommitment } from '@/tests/support/domainSamples';

import { occurrenceId } from '../recurrence/occurrences';
import { addDays, datesFrom, DAY, zonedInstant } from '../time';
import { finalAt, raceOf, resultOf } from './challenge';
import { type Standing, withOutcomes } from './leaderboard';

/** A daily outcome from a date on, each recorded on its own day: '+' is kept. */
function standingOf(id: string, firstDate: string, days: string) {
  return datesFrom(firstDate, days.length).reduce<Standing>(
    (standing, date, index) => {
      const deadline = zonedInstant(date, '18:00', 'UTC');
      const state = days[index] === '+' ? 'done' : 'failed';
      const occurrence = {
        ...sampleCommitment({ id: occurrenceId('rule', id, date), deadline }),
        state,
      } as const;
      return withOutcomes(id, standing, [occurrence], deadline);
    },
    { id, outcomes: {} },
  );
}

test('a hundred days are counted whole, from a standing that stays small after three years', () => {
  const [firstDate, lastDate] = ['2027-01-01', addDays('2027-01-01', 99)];
  const standing = standingOf('ann', addDays(firstDate, -1000), `${'+'.repeat(1000)}${'+++-'.repeat(25)}++`);
  const [runner] = raceOf({ firstDate, lastDate }, [standing]);
  expect(runner).toMatchObject({ done: 75, failed: 25 });
  expect(runner?.keptByDay.slice(0, 6)).toEqual([1, 2, 3, 3, 4, 5]);
  expect(Object.keys({ ...standing.days, ...standing.outcomes }).length).toBeLessThan(125);
});

test('the number kept comes before the share, and someone with nothing due has no place', () => {
  const challenge = { id: 'race', firstDate: '2027-02-01', lastDate: '2027-02-05', stake: '' };
  const standings = [
    standingOf('away', '2027-01-20', '+++'),
    standingOf('patchy', '2027-02-01', '+--+-'),
    standingOf('late', '2027-02-04', '++'),
    standingOf('steady', '2027-02-01', '++-+-'),
  ];
  expect(resultOf(challenge, standings, 0).memberIds).toEqual(['steady', 'late', 'patchy']);
});

test('a last day that was met in a later zone is waited for', () => {
  const dates = { firstDate: '2027-02-01', lastDate: '2027-02-05' };
  const leftAt = (until: string) => [
    { timezone: 'Asia/Tokyo', formerZones: [{ zone: 'America/Los_Angeles', until: Date.parse(until) }] },
  ];
  expect(finalAt(dates, leftAt('2027-02-05T20:00Z'))).toBe(Date.parse('2027-02-06T08:00Z') + DAY);
  expect(finalAt(dates, leftAt('2027-02-03T20:00Z'))).toBe(Date.parse('2027-02-05T15:00Z') + DAY);
});
