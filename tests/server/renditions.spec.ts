import type { Identified } from '@/dev/seed/actions';
import { RENDITION_MAX_BYTES, RENDITIONS_A_REQUEST } from '@/domain/input/limits';
import { paths } from '@/domain/store/paths';
import { byteTallies, DAILY_BYTES } from '@/functions/src/modules/photos/byteQuota';
import { visibleRenditions } from '@/functions/src/modules/photos/visibleRenditions';

import { addGroup } from '../support/groups';
import { removePhoto } from '../support/intents';
import { greyJpeg } from '../support/jpeg';
import { addPhoto, addPhotoWithRendition, newPhotoKey, RENDITION } from '../support/photos';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { verdictOf } from '../support/verdicts';

async function served(sandbox: Sandbox, { id: uid }: Identified, keys: string[]) {
  const access = (await sandbox.get(paths.access.doc(uid)))!;
  const files = await visibleRenditions({ ...sandbox.context(), uid, access }, keys);
  return keys.filter((_, index) => files[index]!.length > 0);
}

test('a rendition is served only to those who may see its photo at that moment', async ({ sandbox }) => {
  const [ann, peer, mate] = [await sandbox.addMember(), await sandbox.addMember(), await sandbox.addMember()];
  const groupId = await addGroup(sandbox, await sandbox.addMember(), [ann, mate]);
  await sandbox.makePeers(ann, peer);
  async function prove(fields: Parameters<Sandbox['addCommitment']>[1]) {
    const [post, photoKey] = [
      await sandbox.addCommitment(ann, fields),
      await addPhotoWithRendition(sandbox, ann),
    ];
    await sandbox.complete(post, { photoKey });
    return [photoKey, post.id] as const;
  }
  const [shared, sharedId] = await prove({ visibility: 'peers' });
  const [inGroup] = await prove({ visibility: 'group', groupId });
  const [secret] = await prove({ visibility: 'private' });
  const [avatar, unused] = [
    await addPhotoWithRendition(sandbox, ann),
    await addPhotoWithRendition(sandbox, ann),
  ];
  await sandbox.command(ann, 'setAvatar', { photoKey: avatar });
  const keys = [shared, inGroup, avatar, unused];

  expect(await served(sandbox, ann, [...keys, secret, await addPhoto(sandbox, ann)])).toEqual([
    ...keys,
    secret,
  ]);
  expect(await served(sandbox, peer, keys)).toEqual([shared, avatar]);
  expect(await served(sandbox, mate, keys)).toEqual([inGroup, avatar]);
  expect(await served(sandbox, peer, [shared, shared, secret])).not.toContain(secret);

  await sandbox.update(paths.commitments.doc(sharedId), { visibility: 'private' });
  await sandbox.command(mate, 'leaveGroup', { groupId });
  for (const former of [peer, mate]) expect(await served(sandbox, former, keys)).toEqual([avatar]);
});

test('a rendition is checked and counted like its photo, and is never replaced', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const tooLong = greyJpeg(8, 6, RENDITION_MAX_BYTES.card + 1);
  for (const bad of [Buffer.alloc(0), Buffer.from('<svg/>'), greyJpeg(1601, 8), tooLong])
    expect(await verdictOf(addPhotoWithRendition(sandbox, ann, bad))).toBe('photo-invalid');
  expect(sandbox.files.size).toBe(0);

  const key = await addPhotoWithRendition(sandbox, ann);
  await served(sandbox, ann, [key]);
  const [downloads, uploads] = await sandbox
    .all(byteTallies(ann.id))
    .then((all) =>
      ['downloads', 'uploads'].map((name) => Object.entries(all.find(({ id }) => id === name)!.days)[0]!),
    );
  expect([downloads![1], uploads![1]]).toEqual([RENDITION.length, greyJpeg().length + RENDITION.length]);

  await addPhoto(sandbox, ann, key, greyJpeg(), greyJpeg(16, 12));
  expect((await sandbox.get(paths.renditions.doc(key)))!.bytes).toEqual(RENDITION);

  const tooMany = Array.from({ length: RENDITIONS_A_REQUEST + 1 }, () => newPhotoKey(ann));
  for (const keys of [tooMany, ['a/b']])
    expect(await verdictOf(served(sandbox, ann, keys))).toBe('invalid-input');
  const days = { [downloads![0]]: DAILY_BYTES.downloads };
  await sandbox.set(byteTallies(ann.id).doc('downloads'), { id: 'downloads', days });
  expect(await verdictOf(served(sandbox, ann, [key]))).toBe('quota-reached');
});

test('a rendition goes with its photo, and a profile holds only a small one', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const [run, photoKey] = [await sandbox.addCommitment(ann), await addPhotoWithRendition(sandbox, ann)];
  await sandbox.complete(run, { photoKey });
  await sandbox.act(ann, removePhoto(run, photoKey));

  async function heldFor(rendition: Buffer | null) {
    const avatar = rendition && (await addPhotoWithRendition(sandbox, ann, rendition));
    await sandbox.command(ann, 'setAvatar', { photoKey: avatar });
    return (await sandbox.get(paths.profiles.doc(ann.id)))!.smallAvatar;
  }
  expect(await heldFor(greyJpeg(8, 6, RENDITION_MAX_BYTES.avatar + 1))).toBeNull();
  expect(await heldFor(RENDITION)).toBe(RENDITION.toString('base64'));
  expect(await heldFor(null)).toBeNull();
  expect(await sandbox.all(paths.renditions)).toEqual([]);
});
