import type { Identified } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';
import { HOUR, MINUTE } from '@/domain/time';

import { addGroup, addRule } from '../support/groups';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

async function bookClub(sandbox: Sandbox) {
  sandbox.setTime('2027-02-10T09:00Z');
  const [ann, ben, cat] = await Promise.all([sandbox.addMember(), sandbox.addMember(), sandbox.addMember()]);
  const groupId = await addGroup(sandbox, ann, [ben, cat]);
  /** What the member has been told of the group, oldest first. */
  const told = async ({ id }: Identified) =>
    (await sandbox.all(paths.inbox(id)))
      .sort((a, b) => a.createdAt - b.createdAt)
      .flatMap((notice) =>
        notice.kind === 'groupChange' ? `${notice.change} ${notice.ruleTitle ?? notice.actorId}` : [],
      );
  return { ann, ben, cat, groupId, told };
}

test("the others are told of each change to a group's commitments, and a repeat replaces its notice", async ({
  sandbox,
}) => {
  const { ann, ben, cat, groupId, told } = await bookClub(sandbox);
  const rule = await addRule(sandbox, ann, groupId, { title: 'Read' });
  sandbox.advance(2 * HOUR);
  await rule.save();
  expect(await told(cat)).toEqual(['ruleAdded Read']);

  for (const changes of [{ dueTime: '07:00' }, { active: false }, { active: true }, { active: false }]) {
    await rule.save(changes);
    sandbox.advance(MINUTE);
  }
  await rule.end();
  expect(await told(cat)).toEqual(
    ['Added', 'Changed', 'Resumed', 'Paused', 'Ended'].map((change) => `rule${change} Read`),
  );
  expect(new Set(await told(ann))).toEqual(new Set([`joined ${ben.id}`, `joined ${cat.id}`]));
});

test('members are told who joined or left, and someone removed is told so', async ({ sandbox }) => {
  const { ann, ben, cat, groupId, told } = await bookClub(sandbox);
  sandbox.advance(MINUTE);
  await sandbox.command(ann, 'removeFromGroup', { groupId, personId: cat.id });
  sandbox.advance(MINUTE);
  await sandbox.command(ann, 'leaveGroup', { groupId });
  expect(await told(cat)).toEqual([`removed ${ann.id}`]);
  expect(await told(ben)).toEqual([`joined ${cat.id}`, `left ${cat.id}`, `left ${ann.id}`]);
});
