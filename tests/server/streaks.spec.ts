import { paths } from '@/domain/store/paths';
import { addDays, zonedInstant } from '@/domain/time';

import { at } from '../support/domainSamples';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

/** A member who completed something at noon on each of so many days, the last of them `through`. */
async function memberOnStreak(sandbox: Sandbox, timezone: string, days: number, through: string) {
  const setNoon = (daysBack: number) =>
    sandbox.setTime(zonedInstant(addDays(through, -daysBack), '12:00', timezone));
  setNoon(days);
  const member = await sandbox.addMember({ timezone });
  for (let daysBack = days - 1; daysBack >= 0; daysBack--) {
    setNoon(daysBack);
    await sandbox.complete(await sandbox.addCommitment(member));
  }
  return {
    ...member,
    streak: () => sandbox.get(paths.streaks.doc(member.id)),
    async completeAt(instant: string) {
      sandbox.setTime(instant);
      await sandbox.complete(await sandbox.addCommitment(member));
    },
  };
}

const countedDates = async (sandbox: Sandbox) =>
  (await sandbox.all(paths.streakDays)).map(({ date }) => date);

test("days are counted in the member's zone", async ({ sandbox }) => {
  const ann = await memberOnStreak(sandbox, 'America/New_York', 0, '2027-08-31');
  await ann.completeAt('2027-09-01T00:30Z');
  await ann.completeAt('2027-09-01T13:00Z');
  expect(await countedDates(sandbox)).toEqual(['2027-08-31', '2027-09-01']);
  expect(await ann.streak()).toMatchObject({ current: 2, best: 2 });
});

test('a skipped day resets the streak at local midnight, also a 25-hour day, and the best stays', async ({
  sandbox,
}) => {
  const ann = await memberOnStreak(sandbox, 'America/New_York', 12, '2027-11-06');
  await sandbox.runJob('2027-11-08T04:59Z');
  expect(await ann.streak()).toMatchObject({ current: 12 });
  await sandbox.runJob('2027-11-08T05:00Z');
  expect(await ann.streak()).toMatchObject({ current: 0, best: 12, lapsesAt: null });

  await ann.completeAt('2027-11-08T15:00Z');
  expect(await ann.streak()).toMatchObject({ current: 1, best: 12 });
});

test('a gap starts the streak again even if the job never ran', async ({ sandbox }) => {
  const ann = await memberOnStreak(sandbox, 'Asia/Kolkata', 4, '2027-02-09');
  await ann.completeAt('2027-02-10T18:31Z');
  expect(await ann.streak()).toMatchObject({ current: 1, best: 4 });
});

test("after a move west, the former zone's midnight resets nothing", async ({ sandbox }) => {
  const ann = await memberOnStreak(sandbox, 'America/New_York', 12, '2027-05-09');
  sandbox.setTime('2027-05-11T02:00Z');
  await sandbox.command(ann, 'setTimezone', { timezone: 'America/Los_Angeles' });
  await sandbox.runJob('2027-05-11T04:00Z');
  expect(await ann.streak()).toMatchObject({ current: 12 });

  await ann.completeAt('2027-05-11T05:30Z');
  expect((await countedDates(sandbox)).at(-1)).toBe('2027-05-10');
  expect(await ann.streak()).toMatchObject({ current: 13, best: 13 });
});

test('a completion that syncs after a zone switch is dated in the zone where it was made', async ({
  sandbox,
}) => {
  const ann = await memberOnStreak(sandbox, 'America/New_York', 2, '2027-05-09');
  sandbox.setTime('2027-05-11T01:00Z');
  const run = await sandbox.addCommitment(ann);
  sandbox.setTime('2027-05-11T01:30Z');
  await sandbox.command(ann, 'setTimezone', { timezone: 'Asia/Tokyo' });
  await sandbox.complete(run, { completedAt: at('2027-05-11T01:10Z') });

  expect((await countedDates(sandbox)).at(-1)).toBe('2027-05-10');
  expect(await ann.streak()).toMatchObject({ current: 3, lapsesAt: at('2027-05-11T15:00Z') });
});

test.describe('a completion made offline, after the job has failed it and reset the streak', () => {
  async function missedWhileOffline(sandbox: Sandbox) {
    const ann = await memberOnStreak(sandbox, 'Europe/Berlin', 12, '2027-02-09');
    const run = await sandbox.addCommitment(ann, { deadline: at('2027-02-10T22:45Z') });
    await sandbox.runJob('2027-02-10T22:45Z');
    await sandbox.runJob('2027-02-10T23:00Z');
    const stateAndStreak = async () => [
      (await sandbox.get(paths.commitments.doc(run.id)))?.state,
      (await ann.streak())?.current,
    ];
    expect(await stateAndStreak()).toEqual(['failed', 0]);
    function syncAt(instant: string) {
      sandbox.setTime(instant);
      return sandbox.complete(run, { completedAt: at('2027-02-10T22:30Z') });
    }
    return { ann, syncAt, stateAndStreak };
  }

  test('repairs both when it syncs within 24 hours', async ({ sandbox }) => {
    const { syncAt, stateAndStreak } = await missedWhileOffline(sandbox);
    await syncAt('2027-02-11T07:00Z');
    expect(await stateAndStreak()).toEqual(['done', 13]);
    expect((await countedDates(sandbox)).at(-1)).toBe('2027-02-10');
  });

  test('joins the old run to one that another device has begun since', async ({ sandbox }) => {
    const { ann, syncAt, stateAndStreak } = await missedWhileOffline(sandbox);
    await ann.completeAt('2027-02-11T06:00Z');
    await syncAt('2027-02-11T07:00Z');
    expect(await stateAndStreak()).toEqual(['done', 14]);
  });

  test('is refused when it syncs later', async ({ sandbox }) => {
    const { syncAt, stateAndStreak } = await missedWhileOffline(sandbox);
    await expect(syncAt('2027-02-11T22:46Z')).rejects.toThrow('Deadline passed — outcome is final.');
    expect(await stateAndStreak()).toEqual(['failed', 0]);
  });
});
