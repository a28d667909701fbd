import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import { type Doc, paths } from '@/domain/store/paths';

import { addFullAccount } from '../support/fullAccount';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

async function* exportPages(sandbox: Sandbox, member: Identified) {
  let page = await sandbox.command(member, 'exportPage', { cursor: null });
  yield page;
  while (page.next) {
    page = await sandbox.command(member, 'exportPage', { cursor: page.next });
    yield page;
  }
}

test("an export holds all of the member's own, and nothing that is only another's", async ({ sandbox }) => {
  const { ann, bob, bobsItem, groupIds } = await addFullAccount(sandbox);
  const parts: Record<string, Doc[]> = {};
  for await (const { part, docs } of exportPages(sandbox, ann)) parts[part] = docs;

  const hers = (length: number) => Array.from({ length }, () => ({ ownerId: ann.id }));
  const including = (fields: Record<string, unknown>) =>
    expect.arrayContaining([expect.objectContaining(fields)]);
  expect(parts).toMatchObject({
    profile: [{ handle: ann.handle, email: ann.email }],
    account: [{ timezone: 'UTC' }],
    settings: [{ haptics: true }],
    access: [{ peerIds: [bob.id] }],
    commitments: hers(5),
    comments: [{ commitmentId: bobsItem.id, body: 'Well done' }],
    reactions: [{ commitmentId: bobsItem.id, emoji: '🔥' }],
    mutes: [{ commitmentId: bobsItem.id }],
    focusSessions: hers(2),
    streakDays: [{ date: '2027-02-10', completions: 2 }],
    ledger: [{ id: '2027' }],
    routines: [{ holderId: ann.id }],
    trackRecords: hers(1),
    absence: [{ until: '2027-02-21' }],
    peers: including({ status: 'accepted', person: expect.objectContaining({ handle: bob.handle }) }),
    groups: including({ id: groupIds.led }),
    standings: including({ groupId: groupIds.left }),
    groupLinks: [{ id: groupIds.led }],
    challenges: [{ groupId: groupIds.left, place: { id: ann.id, rank: 1 }, placeCount: 2 }],
    inbox: including({ kind: 'groupInvite' }),
    photos: hers(2),
  });
  expect(JSON.stringify(parts)).not.toContain("Bob's own");
  expect(JSON.stringify(parts)).not.toContain(bob.email);
});

test("a long part comes in pages, each document once, also when a page's last is deleted", async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const item = await sandbox.addCommitment(ann);
  const comments = await Promise.all(
    Array.from({ length: 305 }, () => randomUUID()).map((id) =>
      sandbox.set(paths.comments(item.id).doc(id), {
        id,
        commitmentId: item.id,
        userId: ann.id,
        body: 'Again',
        createdAt: sandbox.now(),
      }),
    ),
  );

  const pages: string[][] = [];
  for await (const { part, docs } of exportPages(sandbox, ann)) {
    if (part !== 'comments') continue;
    pages.push(docs.map(({ id }) => id));
    for (const { id } of docs.slice(-1)) await sandbox.db.doc(paths.comments(item.id).doc(id)).delete();
  }
  expect(pages.map(({ length }) => length)).toEqual([300, 5]);
  expect(pages.flat()).toEqual(comments.map(({ id }) => id).sort());
});

test("a changed cursor, or another member's, is refused", async ({ sandbox }) => {
  const [ann, bob] = [await sandbox.addMember(), await sandbox.addMember()];
  const { next } = await sandbox.command(ann, 'exportPage', { cursor: null });
  const elsewhere = JSON.stringify({ part: 'inbox', after: paths.accounts.doc(bob.id) });
  const changed = String(next).replace(/^[^.]+/, Buffer.from(elsewhere).toString('base64url'));

  expect(await verdictOf(sandbox.command(bob, 'exportPage', { cursor: next }))).toBe('invalid-input');
  for (const cursor of [changed, '', '🔥']) {
    expect(await verdictOf(sandbox.command(ann, 'exportPage', { cursor }))).toBe('invalid-input');
  }
});
