import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import type { CommandInput } from '@/domain/api/commands';
import { MAX_BLOCKED, MAX_GROUPS } from '@/domain/input/limits';
import { refusalMessage } from '@/domain/input/refusals';
import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';
import { reports } from '@/functions/src/modules/safety/reports';

import { addGroup } from '../support/groups';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

const complaint = (target: CommandInput<'report'>['target'], details = '') =>
  ({ reportId: randomUUID(), target, reason: 'harassment', details }) as const;

test('a block ends the link and stops requests, and looks like a missing person', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, bob);
  await sandbox.command(ann, 'block', { personId: bob.id });
  await sandbox.command(ann, 'block', { personId: bob.id });

  expect(await sandbox.get(paths.access.doc(ann.id))).toMatchObject({ peerIds: [], blockedIds: [bob.id] });
  expect(await sandbox.get(paths.access.doc(bob.id))).toMatchObject({ peerIds: [], blockedIds: [] });
  expect(await sandbox.all(paths.peerLinks)).toEqual([]);
  await expect(sandbox.command(ann, 'requestPeer', { personId: bob.id })).rejects.toThrow('Unblock them');
  await expect(sandbox.command(bob, 'requestPeer', { personId: ann.id })).rejects.toMatchObject({
    code: 'person-gone',
    message: refusalMessage('person-gone'),
  });

  await sandbox.command(ann, 'unblock', { personId: bob.id });
  expect(await sandbox.command(bob, 'requestPeer', { personId: ann.id })).toEqual({ status: 'pending' });
  await sandbox.command(ann, 'block', { personId: bob.id });
  expect(await sandbox.all(paths.peerLinks)).toEqual([]);
  expect(await sandbox.all(paths.inbox(ann.id))).toEqual([]);
});

test('a block ends invitations between the two, and leaves a group that both are in', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const [shared, hers, his] = [
    await addGroup(sandbox, ann, [bob]),
    await addGroup(sandbox, ann),
    await addGroup(sandbox, bob),
  ];
  await sandbox.command(ann, 'inviteToGroup', { groupId: hers, personId: bob.id });
  await sandbox.command(bob, 'inviteToGroup', { groupId: his, personId: ann.id });
  await sandbox.command(ann, 'block', { personId: bob.id });

  expect(await sandbox.get(paths.groups.doc(shared))).toMatchObject({ seatIds: [ann.id, bob.id] });
  expect(await sandbox.get(paths.groups.doc(hers))).toMatchObject({ seatIds: [ann.id] });
  expect(await sandbox.get(paths.groups.doc(his))).toMatchObject({ seatIds: [bob.id] });
});

test('a block also ends an invitation for someone with more seats than groups', async ({ sandbox }) => {
  const [ann, bob, cat] = [await sandbox.addMember(), await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, bob, cat);
  // Groups are found in the order of their ids.
  const create = (creator: Identified, place: number, inviteeIds: string[] = []) => {
    const groupId = `00000000-0000-4000-8000-${String(place).padStart(12, '0')}`;
    return sandbox.command(creator, 'createGroup', { groupId, name: 'Club', inviteeIds, rules: [] });
  };
  await create(cat, 0, [ann.id]);
  for (let place = 1; place < MAX_GROUPS; place++) await create(ann, place);
  await create(ann, MAX_GROUPS, [bob.id]);
  await sandbox.command(ann, 'block', { personId: bob.id });

  expect((await sandbox.all(paths.groups)).at(-1)?.seatIds).toEqual([ann.id]);
});

test('blocking oneself, nobody or too many is refused', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const block = (personId: string) => verdictOf(sandbox.command(ann, 'block', { personId }));
  expect(await block(ann.id)).toBe('own-handle');
  expect(await block('nobody')).toBe('person-gone');

  const blockedIds = Array.from({ length: MAX_BLOCKED }, () => randomUUID());
  await sandbox.update(paths.access.doc(ann.id), { blockedIds });
  expect(await block(bob.id)).toBe('too-many-blocked');
});

test('each report is stored once, and mailed once with the reported words', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember({ displayName: 'Rude name' })];
  await sandbox.makePeers(ann, bob);
  const post = await sandbox.addCommitment(bob, { title: 'Rude title' });
  await sandbox.complete(post, { caption: 'Rude caption' });
  const comment = await sandbox.comment(bob, post, 'Rude words\nreportedId: another');

  for (const input of [
    complaint({ kind: 'person', personId: bob.id }, 'Look at the name'),
    complaint({ kind: 'post', commitmentId: post.id }),
    complaint({ kind: 'comment', commitmentId: post.id, commentId: comment.id }),
  ]) {
    await sandbox.command(ann, 'report', input);
    await sandbox.command(ann, 'report', input);
    sandbox.advance(1);
  }
  await sandbox.runJob(sandbox.now() + HOUR);

  const stored = { reporterId: ann.id, reportedId: bob.id };
  expect(await sandbox.all(reports)).toMatchObject([stored, stored, stored]);
  expect(sandbox.mails).toMatchObject(
    [/Look at the name.*Rude name/s, /Rude title.*Rude caption/s, /Rude words\n +reportedId/].map(
      (words) => ({
        to: sandbox.services.operatorEmail,
        text: expect.stringMatching(words),
      }),
    ),
  );
});

test('only what the caller may see can be reported', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, bob);
  const { id: commitmentId } = await sandbox.addCommitment(bob, { visibility: 'private' });
  const { id: commentId } = await sandbox.comment(bob, { id: commitmentId }, 'A note to myself');
  const report = (target: CommandInput<'report'>['target']) =>
    verdictOf(sandbox.command(ann, 'report', complaint(target)));

  expect(await report({ kind: 'post', commitmentId })).toBe('commitment-gone');
  expect(await report({ kind: 'comment', commitmentId, commentId })).toBe('commitment-gone');
  expect(await report({ kind: 'person', personId: 'nobody' })).toBe('person-gone');
  expect(await report({ kind: 'person', personId: ann.id })).toBe('own-handle');
  expect(await sandbox.all(reports)).toEqual([]);
});

test('a report made while mail is down reaches the operator later, once', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const { mailer } = sandbox.services;
  const { send } = mailer;
  mailer.send = () => Promise.reject(new Error('The mail server is down.'));
  await sandbox.command(ann, 'report', complaint({ kind: 'person', personId: bob.id }));
  await expect(sandbox.runJob()).rejects.toThrow('sendOutbox');

  mailer.send = send;
  sandbox.advance(HOUR);
  await Promise.all([sandbox.runJob(), sandbox.runJob()]);
  expect(sandbox.mails).toMatchObject([{ text: expect.stringContaining(bob.handle) }]);
});

test('a report that format 1 left unmailed reaches the operator, once', async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.command(ann, 'report', complaint({ kind: 'person', personId: bob.id }));
  await sandbox.runJob();
  const [[report], mails] = [await sandbox.all(reports), sandbox.mails.splice(0)];
  await sandbox.update(reports.doc(report!.id), { mailDueAt: sandbox.now() });

  for (const hours of [1, 2]) await sandbox.runJob(sandbox.now() + hours * HOUR);
  expect([sandbox.mails, mails.length]).toEqual([mails, 1]);
});
