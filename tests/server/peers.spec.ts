import type { Identified } from '@/dev/seed/actions';
import { MAX_PEERS, MAX_PENDING_REQUESTS } from '@/domain/input/limits';
import { peerLinkId } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import { DAY, MINUTE } from '@/domain/time';

import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictCounts, verdictOf } from '../support/verdicts';

async function twoStrangers(sandbox: Sandbox) {
  return {
    ann: await sandbox.addMember(),
    bob: await sandbox.addMember(),
    ask: (caller: Identified, { id }: Identified) => sandbox.command(caller, 'requestPeer', { personId: id }),
    answer: (caller: Identified, { id }: Identified, accept: boolean) =>
      sandbox.command(caller, 'answerRequest', { personId: id, accept }),
    peersOf: (...members: Identified[]) =>
      Promise.all(members.map(async ({ id }) => (await sandbox.get(paths.access.doc(id)))?.peerIds)),
  };
}

const someIds = (length: number) => Array.from({ length }, (_, index) => `person${index}`);

function addRequest(sandbox: Sandbox, requesterId: string, addresseeId: string) {
  const id = peerLinkId(requesterId, addresseeId);
  const people = { requesterId, addresseeId, memberIds: [requesterId, addresseeId] };
  return sandbox.set(paths.peerLinks.doc(id), {
    id,
    ...people,
    status: 'pending',
    createdAt: 0,
    answeredAt: null,
  });
}

test('search gives ten matches, without oneself, blocks either way or deleted accounts', async ({
  sandbox,
}) => {
  const add = (handle: string) => sandbox.addMember({ handle });
  const [me, blocked, blocker, gone] = await Promise.all([
    add('sam0'),
    add('sam1'),
    add('sam2'),
    add('sam3'),
  ]);
  const others = ['sam', ...[...'_abcdefghz'].map((last) => `sam${last}`)];
  await Promise.all([...others, 'sal', 'san'].map(add));
  await sandbox.command(me, 'block', { personId: blocked.id });
  await sandbox.command(blocker, 'block', { personId: me.id });
  await sandbox.command(gone, 'deleteAccount', { handle: gone.handle });
  const search = (prefix: string) => sandbox.command(me, 'searchPeople', { prefix });

  expect((await search(' @SAM ')).map(({ handle }) => handle)).toEqual(others.slice(0, 10));
  expect(await search('samz')).toEqual([
    { id: expect.any(String), handle: 'samz', displayName: expect.any(String), avatarKey: null },
  ]);
  expect(await verdictOf(search('sa'))).toBe('invalid-input');
});

test('asking, accepting and removing each take effect once, on both sides', async ({ sandbox }) => {
  const { ann, bob, ask, answer, peersOf } = await twoStrangers(sandbox);
  async function twice(call: () => Promise<unknown>) {
    await call();
    sandbox.advance(MINUTE);
    return call();
  }

  expect(await twice(() => ask(ann, bob))).toEqual({ status: 'pending' });
  expect(await peersOf(ann, bob)).toEqual([[], []]);
  expect(await sandbox.all(paths.inbox(bob.id))).toMatchObject([{ kind: 'peerRequest', actorId: ann.id }]);

  await twice(() => answer(bob, ann, true));
  expect(await ask(ann, bob)).toEqual({ status: 'accepted' });
  expect(await peersOf(ann, bob)).toEqual([[bob.id], [ann.id]]);
  expect(await sandbox.all(paths.inbox(ann.id))).toMatchObject([{ kind: 'peerAccepted', actorId: bob.id }]);

  await twice(() => sandbox.command(bob, 'removePeer', { personId: ann.id }));
  expect(await peersOf(ann, bob)).toEqual([[], []]);
  expect(await sandbox.all(paths.peerLinks)).toEqual([]);
});

test('crossing requests become one accepted link', async ({ sandbox }) => {
  const { ann, bob, ask, peersOf } = await twoStrangers(sandbox);
  await Promise.all([ask(ann, bob), ask(bob, ann)]);

  expect(await sandbox.all(paths.peerLinks)).toMatchObject([{ status: 'accepted' }]);
  expect(await peersOf(ann, bob)).toEqual([[bob.id], [ann.id]]);
});

test('only the addressee answers, and only until the request is withdrawn', async ({ sandbox }) => {
  const { ann, bob, ask, answer } = await twoStrangers(sandbox);
  expect(await verdictOf(ask(ann, ann))).toBe('own-handle');
  expect(await verdictOf(ask(ann, { id: 'nobody' }))).toBe('person-gone');

  await ask(ann, bob);
  expect(await verdictOf(answer(ann, bob, true))).toBe('request-gone');
  await sandbox.command(ann, 'withdrawRequest', { personId: bob.id });
  expect(await verdictOf(answer(bob, ann, true))).toBe('request-gone');
  expect(await sandbox.all(paths.inbox(bob.id))).toEqual([]);
});

test('a declined requester waits seven days, also after withdrawing or blocking', async ({ sandbox }) => {
  const { ann, bob, ask, answer } = await twoStrangers(sandbox);
  await ask(ann, bob);
  sandbox.advance(DAY);
  await answer(bob, ann, false);

  sandbox.advance(7 * DAY - 1);
  await answer(bob, ann, false);
  for (const name of ['removePeer', 'block', 'unblock'] as const) {
    await sandbox.command(ann, name, { personId: bob.id });
  }
  expect(await verdictOf(ask(ann, bob))).toBe('request-too-soon');
  sandbox.advance(1);
  expect(await ask(ann, bob)).toEqual({ status: 'pending' });
  expect(await sandbox.all(paths.inbox(bob.id))).toMatchObject([{ createdAt: sandbox.now() }]);
});

test('whoever declined may ask at any time, and needs an answer like anyone', async ({ sandbox }) => {
  const { ann, bob, ask, answer } = await twoStrangers(sandbox);
  await ask(ann, bob);
  await answer(bob, ann, false);

  expect(await verdictOf(answer(bob, ann, true))).toBe('request-gone');
  expect(await ask(bob, ann)).toEqual({ status: 'pending' });
});

test('the last place for a peer goes to one of two who accept at once', async ({ sandbox }) => {
  const { ann, bob, ask, answer, peersOf } = await twoStrangers(sandbox);
  const [cat, dan] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.update(paths.access.doc(ann.id), { peerIds: someIds(MAX_PEERS - 1) });
  await ask(ann, bob);
  await ask(ann, cat);

  const answers = [answer(bob, ann, true), answer(cat, ann, true)];
  expect(await verdictCounts(answers)).toEqual({ ok: 1, 'their-peers-full': 1 });
  expect((await peersOf(ann)).flat()).toHaveLength(MAX_PEERS);
  expect(await verdictOf(ask(ann, dan))).toBe('too-many-peers');
  expect(await verdictOf(ask(dan, ann))).toBe('their-peers-full');
});

test('a member has at most fifty requests out, and can still cross one', async ({ sandbox }) => {
  const { ann, bob, ask } = await twoStrangers(sandbox);
  const cat = await sandbox.addMember();
  await Promise.all(someIds(MAX_PENDING_REQUESTS - 1).map((id) => addRequest(sandbox, ann.id, id)));

  expect(await verdictOf(ask(ann, bob))).toBe('ok');
  expect(await verdictOf(ask(ann, cat))).toBe('too-many-requests');
  await ask(cat, ann);
  expect(await ask(ann, cat)).toEqual({ status: 'accepted' });
});

test('a member has at most fifty requests waiting for an answer', async ({ sandbox }) => {
  const { ann, bob, ask } = await twoStrangers(sandbox);
  const cat = await sandbox.addMember();
  await Promise.all(someIds(MAX_PENDING_REQUESTS - 1).map((id) => addRequest(sandbox, id, ann.id)));

  expect(await verdictCounts([ask(bob, ann), ask(cat, ann)])).toEqual({ ok: 1, 'their-requests-full': 1 });
});
