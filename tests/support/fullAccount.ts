import { randomUUID } from 'node:crypto';

import type { Member } from '@/dev/seed/actions';
import { paths } from '@/domain/store/paths';
import { HOUR } from '@/domain/time';
import { requestCode } from '@/functions/src/modules/signIn/requestCode';

import { NETWORK } from './addresses';
import { sampleSession } from './domainSamples';
import { addGroup, addRule, goAway } from './groups';
import { focus, mute, remove, startedSession } from './intents';
import { addPhotoWithRendition } from './photos';
import type { Sandbox } from './sandbox';

async function addOwnHistory(sandbox: Sandbox, owner: Member) {
  await requestCode(sandbox.context(), { email: owner.email }, NETWORK);
  await sandbox.command(owner, 'setAvatar', { photoKey: await addPhotoWithRendition(sandbox, owner) });
  await addRule(sandbox, owner, null);
  const dropped = await sandbox.addCommitment(owner);
  await sandbox.act(owner, remove(dropped));

  const post = await sandbox.addCommitment(owner, { createdAt: sandbox.now() - HOUR });
  const session = sampleSession(post, { id: randomUUID() });
  await sandbox.set(paths.focusSessions.doc(session.id), session);
  await sandbox.complete(post, {
    photoKey: await addPhotoWithRendition(sandbox, owner),
    focusSessionId: session.id,
  });
  return post;
}

/** Ann has used every feature. Bob is her peer and group mate, and the others stand to her in every other way. */
export async function addFullAccount(sandbox: Sandbox) {
  const { addMember, command } = sandbox;
  sandbox.setTime('2027-02-10T09:00Z');
  const ann = await addMember({ handle: 'ann_lee_1990', displayName: 'Ann Lee', email: 'a.lee@example.com' });
  const [bob, asked, declined, blocker] = await Promise.all([
    addMember(),
    addMember(),
    addMember(),
    addMember(),
  ]);
  const annsPost = await addOwnHistory(sandbox, ann);

  await command(ann, 'requestPeer', { personId: asked.id });
  await command(declined, 'requestPeer', { personId: ann.id });
  await command(ann, 'answerRequest', { personId: declined.id, accept: false });
  await command(blocker, 'block', { personId: ann.id });

  const led = await addGroup(sandbox, ann, [bob]);
  await sandbox.comment(bob, (await addRule(sandbox, ann, led)).on('2027-02-10'), 'Go on');
  await addRule(sandbox, ann, await addGroup(sandbox, ann));
  const { token } = await command(ann, 'makeGroupLink', { groupId: led });
  await command(await addMember(), 'joinByLink', { token });
  const left = await addGroup(sandbox, bob, [ann]);
  await sandbox.complete((await addRule(sandbox, bob, left)).on('2027-02-10', ann));
  const places = [ann, bob].map(({ id }, index) => ({ id, rank: index + 1, done: 3 - index, failed: index }));
  await sandbox.set(paths.results(left).doc('first'), {
    id: 'first',
    firstDate: '2027-02-01',
    lastDate: '2027-02-03',
    stake: '',
    settledAt: sandbox.now(),
    places,
    memberIds: [ann.id, bob.id],
  });
  await command(ann, 'leaveGroup', { groupId: left });
  await command(bob, 'inviteToGroup', { groupId: left, personId: ann.id });

  const bobsItem = await sandbox.addCommitment(bob, { title: "Bob's own title" });
  await command(ann, 'nudge', { commitmentId: bobsItem.id });
  for (const [author, item] of [
    [ann, bobsItem],
    [bob, annsPost],
  ] as const) {
    await sandbox.react(author, item, '🔥');
    await sandbox.comment(author, item, 'Well done');
    const target = { kind: 'post', commitmentId: item.id } as const;
    await command(author, 'report', { reportId: randomUUID(), target, reason: 'spam', details: '' });
  }
  await sandbox.comment(bob, bobsItem, "Bob's own words");
  await sandbox.act(ann, mute(bobsItem));
  const shownOn = bobsItem.id;
  await sandbox.act(bob, focus(startedSession(bob, sandbox.now(), { commitmentId: shownOn, shownOn })));
  await sandbox.act(ann, focus(startedSession(ann, sandbox.now(), { shownOn })));
  await command(ann, 'thinkOf', { personId: bob.id });
  // A reply on her post leaves a notice that is neither by her nor for her.
  const passing = await addMember();
  await sandbox.makePeers(ann, passing);
  await sandbox.comment(passing, annsPost, 'Agreed');
  await command(ann, 'removePeer', { personId: passing.id });
  await goAway(sandbox, ann, '2027-02-20', '2027-02-21');

  return { ann, bob, bobsItem, groupIds: { led, left } };
}
