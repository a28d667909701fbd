import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Identified } from '@/dev/seed/actions';
import { type Commitment, failedFields } from '@/domain/commitments/commitment';
import { type Collection, type Doc, paths } from '@/domain/store/paths';
import { MINUTE } from '@/domain/time';
import { writer } from '@/functions/src/platform/store';

import { sampleCommitment } from './domainSamples';
import type { Live } from './live';

export async function addPeerPair(live: Live) {
  const [ann, bo] = await Promise.all([
    live.addMember({ displayName: 'Ann Lee' }),
    live.addMember({ displayName: 'Bo Diaz' }),
  ]);
  await live.makePeers(ann, bo);
  return { ann, bo };
}

/** In one commit, since the emulator goes through every open listener for each. */
export async function storeAll<T extends Doc>({ db }: Live, collection: Collection<T>, docs: T[]) {
  const batch = db.batch();
  for (const doc of docs) writer(db, batch).set(collection.doc(doc.id), doc);
  await batch.commit();
  return docs;
}

/** Peers who exist only as far as the member's device can tell, which is quick enough for 150. */
export async function addCrowd(live: Live, member: Identified, size: number): Promise<Identified[]> {
  const crowd = await storeAll(
    live,
    paths.profiles,
    Array.from({ length: size }, (_, index) => {
      const id = randomUUID().replaceAll('-', '').slice(0, 20);
      return { id, handle: id, displayName: `Peer ${index}`, avatarKey: null };
    }),
  );
  await live.update(paths.access.doc(member.id), { peerIds: crowd.map(({ id }) => id) });
  return crowd;
}

export async function addDone(live: Live, owner: Identified, fields: Partial<Commitment>, caption = '') {
  const commitment = await live.addCommitment(owner, fields);
  await live.complete(commitment, { caption });
  return commitment;
}

export const missBy = (owner: Identified, fields: Partial<Commitment> & { deadline: number }) =>
  sampleCommitment({ id: randomUUID(), ownerId: owner.id, ...fields, ...failedFields(fields) });

/** A feed card. */
export const post = (page: Page, title: string) => page.getByRole('article', { name: title, exact: true });

export const comment = (page: Page, body: string) => page.getByRole('article').filter({ hasText: body });

export async function writeComment(page: Page, body: string) {
  await page.getByRole('textbox', { name: 'Comment' }).fill(body);
  await page.getByRole('button', { name: 'Send comment' }).click();
}

export const storedOn = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** A screen shows an action at once. This waits until the server has it too, and the device has heard so. */
export const expectSynced = (page: Page) =>
  expect.poll(() => storedOn(page), { timeout: MINUTE }).not.toContain('/queue/');
