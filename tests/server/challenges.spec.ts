import type { Member } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';
import { zonedInstant } from '@/domain/time';

import { at } from '../support/domainSamples';
import { addChallenge, addGroup, addRule, catchUp } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

/** Ann in UTC, Ben in Tokyo and Cat in Los Angeles race from 11 to 13 February, on a rule due daily at 18:00. */
async function race(sandbox: Sandbox) {
  sandbox.setTime('2027-02-10T08:00Z');
  const [ann, ben, cat] = await Promise.all([
    sandbox.addMember(),
    sandbox.addMember({ timezone: 'Asia/Tokyo' }),
    sandbox.addMember({ timezone: 'America/Los_Angeles' }),
  ]);
  const groupId = await addGroup(sandbox, ann, [ben, cat]);
  const rule = await addRule(sandbox, ann, groupId);
  const challengeId = await addChallenge(sandbox, ann, groupId, ['2027-02-11', '2027-02-13'], 'Brunch');
  return {
    ann,
    ben,
    cat,
    groupId,
    rule,
    challengeId,
    /** Each keeps that date of February at their own noon. Name them from east to west. */
    async keep(day: number, ...members: Member[]) {
      for (const member of members) {
        sandbox.setTime(zonedInstant(`2027-02-${day}`, '12:00', member.timezone));
        await sandbox.complete(rule.on(`2027-02-${day}`, member));
      }
    },
    places: async () =>
      (await sandbox.get(paths.results(groupId).doc(challengeId)))?.places.map(
        ({ id, rank, done, failed }) => [rank, id, done, failed],
      ),
  };
}

test("it counts each member's own dates and a late sync, and is final a day after the last of them", async ({
  sandbox,
}) => {
  const { ann, ben, cat, groupId, rule, challengeId, keep, places } = await race(sandbox);
  await keep(10, ann, cat);
  await keep(11, ben, ann);
  await keep(12, ben, cat);
  await keep(14, ben, ann);
  await catchUp(sandbox, '2027-02-15T00:30Z');
  await sandbox.complete(rule.on('2027-02-13', cat), { completedAt: at('2027-02-14T01:00Z') });

  await sandbox.runJob('2027-02-15T07:59Z');
  expect(await places()).toBeUndefined();
  await catchUp(sandbox, '2027-02-15T08:00Z');
  expect(await places()).toEqual([
    [1, ben.id, 2, 1],
    [1, cat.id, 2, 1],
    [3, ann.id, 1, 2],
  ]);
  expect(await sandbox.get(paths.groups.doc(groupId))).toMatchObject({
    challenge: null,
    lastResult: { id: challengeId },
  });
});

test('a late joiner races on what was due for them, a leaver has no place, and a late job misses no miss', async ({
  sandbox,
}) => {
  const { ann, ben, cat, groupId, keep, places } = await race(sandbox);
  await keep(11, ben, ann);
  await keep(12, ben);
  await sandbox.command(ben, 'leaveGroup', { groupId });
  sandbox.setTime('2027-02-13T20:00Z');
  const dan = await sandbox.addMember({ timezone: 'Pacific/Honolulu' });
  await sandbox.makePeers(ann, dan);
  await sandbox.command(dan, 'joinByLink', await sandbox.command(ann, 'makeGroupLink', { groupId }));
  await keep(13, dan);

  await sandbox.runJob('2027-02-15T10:00Z');
  expect(await places()).toEqual([
    [1, dan.id, 1, 0],
    [2, ann.id, 1, 2],
    [3, cat.id, 0, 3],
  ]);
});

test('a move to a later zone puts the result off', async ({ sandbox }) => {
  const { ann, groupId, places } = await race(sandbox);
  await sandbox.command(ann, 'setTimezone', { timezone: 'Pacific/Honolulu' });
  await sandbox.runJob('2027-02-15T08:00Z');
  expect(await places()).toBeUndefined();
  expect(await sandbox.get(paths.groups.doc(groupId))).toMatchObject({
    challengeDueAt: at('2027-02-15T10:00Z'),
  });
});

test('a deleted account leaves the race, or an empty place in its result, and results go with the group', async ({
  sandbox,
}) => {
  const { ann, ben, cat, groupId, keep, places } = await race(sandbox);
  await keep(11, ben, ann);
  await sandbox.command(ann, 'deleteAccount', { handle: ann.handle });
  await sandbox.runJob('2027-02-15T08:00Z');
  expect(await places()).toEqual([
    [1, ben.id, 1, 2],
    [2, cat.id, 0, 3],
  ]);
  await sandbox.command(ben, 'deleteAccount', { handle: ben.handle });
  expect(await places()).toEqual([[2, cat.id, 0, 3]]);
  await sandbox.command(cat, 'leaveGroup', { groupId });
  expect(await sandbox.all(paths.results(groupId))).toEqual([]);
});

test('the creator sets one at a time, of 3 to 100 days to come, and can call it off until it is over', async ({
  sandbox,
}) => {
  const { ann, ben, groupId, challengeId } = await race(sandbox);
  const set = (first: string, last: string, caller = ann) =>
    verdictOf(addChallenge(sandbox, caller, groupId, [first, last]));
  const callOff = (id: string, caller = ann) =>
    verdictOf(sandbox.command(caller, 'callOffChallenge', { groupId, challengeId: id }));

  expect(await set('2027-03-01', '2027-03-07')).toBe('challenge-running');
  expect([await callOff(challengeId, ben), await callOff(challengeId), await callOff(challengeId)]).toEqual([
    'creator-only',
    'ok',
    'ok',
  ]);
  expect(await set('2027-02-10', '2027-02-12', ben)).toBe('creator-only');
  for (const [first, last] of [
    ['02-09', '02-15'],
    ['02-10', '02-11'],
    ['02-10', '05-21'],
    ['02-15', '02-10'],
    ['06-01', '06-07'],
  ]) {
    expect(await set(`2027-${first}`, `2027-${last}`)).toBe('invalid-input');
  }

  const longest = await addChallenge(sandbox, ann, groupId, ['2027-02-10', '2027-05-20']);
  await callOff(challengeId);
  sandbox.setTime('2027-05-21T00:00Z');
  expect(await callOff(longest)).toBe('challenge-over');
});
