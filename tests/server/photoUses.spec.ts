import { randomUUID } from 'node:crypto';

import type { Identified } from '@/dev/seed/actions';
import type { FocusSession } from '@/domain/commitments/focus';
import { paths } from '@/domain/store/paths';
import { MINUTE } from '@/domain/time';
import { visiblePhoto } from '@/functions/src/modules/photos/endpoints';

import { sessionPhoto } from '../support/intents';
import { addPhoto, newPhotoKey } from '../support/photos';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

async function focus(sandbox: Sandbox, owner: Identified, fields?: Partial<FocusSession>) {
  const id = randomUUID();
  const startedAt = sandbox.now();
  sandbox.advance(25 * MINUTE);
  const times = { plannedMinutes: 25, startedAt, endedAt: sandbox.now() };
  await sandbox.set(paths.focusSessions.doc(id), {
    id,
    ownerId: owner.id,
    commitmentId: null,
    state: 'finished',
    ...times,
    ...fields,
  });
  return id;
}

async function sees(sandbox: Sandbox, { id: uid }: Identified, key: string) {
  const access = (await sandbox.get(paths.access.doc(uid)))!;
  return (await visiblePhoto({ ...sandbox.context(), uid, access }, key)) !== null;
}

test('a new avatar, or none, removes the old one', async ({ sandbox }) => {
  const ann = await sandbox.addMember();

  for (const hasPhoto of [true, true, false]) {
    const photoKey = hasPhoto ? await addPhoto(sandbox, ann) : null;
    await sandbox.command(ann, 'setAvatar', { photoKey });
    await sandbox.command(ann, 'setAvatar', { photoKey });

    const kept = photoKey ? [photoKey] : [];
    expect(await sandbox.get(paths.profiles.doc(ann.id))).toMatchObject({ avatarKey: photoKey });
    expect([...sandbox.files.keys()]).toEqual(kept);
    expect(await sandbox.all(paths.photos)).toMatchObject(kept.map((id) => ({ id, expiresAt: null })));
  }
});

test("an avatar can't be made of a missing photo, another's photo or a proof", async ({ sandbox }) => {
  const [ann, ben] = await Promise.all([sandbox.addMember(), sandbox.addMember()]);
  const setAvatar = (photoKey: string) => sandbox.command(ann, 'setAvatar', { photoKey });
  const [avatarKey, proofKey] = [await addPhoto(sandbox, ann), await addPhoto(sandbox, ann)];
  await setAvatar(avatarKey);
  await sandbox.complete(await sandbox.addCommitment(ann, { visibility: 'private' }), { photoKey: proofKey });

  await expect(setAvatar(newPhotoKey(ann))).rejects.toMatchObject({ code: 'photo-missing' });
  await expect(setAvatar(await addPhoto(sandbox, ben))).rejects.toThrow("isn't yours");
  await expect(setAvatar(proofKey)).rejects.toMatchObject({ code: 'not-allowed' });
  expect(await sees(sandbox, ben, avatarKey)).toBe(true);
  expect(await sees(sandbox, ben, proofKey)).toBe(false);
});

test("a finished session takes one photo, which is its owner's alone", async ({ sandbox }) => {
  const [ann, ben] = await Promise.all([sandbox.addMember(), sandbox.addMember()]);
  await sandbox.makePeers(ann, ben);
  const attach = (sessionId: string, photoKey: string) => sandbox.act(ann, sessionPhoto(sessionId, photoKey));
  const sessionId = await focus(sandbox, ann);
  const key = await addPhoto(sandbox, ann);

  for (const unfit of [
    randomUUID(),
    await focus(sandbox, ben),
    await focus(sandbox, ann, { state: 'interrupted' }),
  ]) {
    await expect(attach(unfit, key)).rejects.toMatchObject({ code: 'not-allowed' });
  }
  await expect(attach(sessionId, await addPhoto(sandbox, ben))).rejects.toThrow("isn't yours");
  await expect(attach(sessionId, newPhotoKey(ann))).rejects.toMatchObject({ code: 'photo-missing' });

  await attach(sessionId, key);
  await attach(sessionId, key);
  await expect(attach(sessionId, await addPhoto(sandbox, ann))).rejects.toThrow('already has a photo');
  await expect(attach(await focus(sandbox, ann), key)).rejects.toThrow('already in use');
  expect((await sandbox.get(paths.focusSessions.doc(sessionId)))?.photo).toEqual({
    key,
    width: 40,
    height: 30,
  });
  expect([await sees(sandbox, ann, key), await sees(sandbox, ben, key)]).toEqual([true, false]);
});
