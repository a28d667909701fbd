import { paths } from '@/domain/store/paths';
import { DAY, HOUR } from '@/domain/time';
import { clearExpiredUploads } from '@/functions/src/modules/photos/clearPhotos';
import { UPLOAD_LIFETIME } from '@/functions/src/modules/photos/storeUpload';
import { runSteps } from '@/functions/src/platform/jobs';

import { removePhoto } from '../support/intents';
import { greyJpeg } from '../support/jpeg';
import { addPhoto, newPhotoKey } from '../support/photos';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

/** The keys of which bytes, a record or a note exist. */
async function keysHeld(sandbox: Sandbox) {
  const docs = [...(await sandbox.all(paths.photos)), ...(await sandbox.all(paths.loosePhotos))];
  return [...new Set([...sandbox.files.keys(), ...docs.map(({ id }) => id)])];
}

/** Runs `interruption` just before the next call of a method. If it throws, that call fails. */
function beforeNext<Target extends object>(
  target: Target,
  method: keyof Target,
  interruption: () => Promise<unknown>,
) {
  const original = target[method] as (...inputs: unknown[]) => Promise<unknown>;
  Object.assign(target, {
    async [method](...inputs: unknown[]) {
      Object.assign(target, { [method]: original });
      await interruption();
      return original.apply(target, inputs);
    },
  });
}

const crash = () => Promise.reject(new Error('Crashed'));

test('a key keeps the photo first sent under it, while it arrives and once it is attached', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const key = newPhotoKey(ann);
  const refusesAnother = () =>
    expect(addPhoto(sandbox, ann, key, greyJpeg(8, 8))).rejects.toMatchObject({ code: 'not-allowed' });

  beforeNext(sandbox.services.media, 'put', async () => {
    await refusesAnother();
    await expect(sandbox.command(ann, 'setAvatar', { photoKey: key })).rejects.toMatchObject({
      code: 'photo-missing',
    });
    // The device has given up waiting, and its second try overtakes the first.
    await addPhoto(sandbox, ann, key);
    await sandbox.command(ann, 'setAvatar', { photoKey: key });
  });
  await addPhoto(sandbox, ann, key);
  await refusesAnother();
  await addPhoto(sandbox, ann, key);

  expect(sandbox.files.get(key)).toEqual(greyJpeg());
  expect(await sandbox.all(paths.photos)).toMatchObject([
    { width: 40, use: { kind: 'avatar' }, expiresAt: null },
  ]);
});

test('an upload that is never attached is cleared some days after it was last sent', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const [proof, unused] = [await addPhoto(sandbox, ann), await addPhoto(sandbox, ann)];
  await sandbox.complete(await sandbox.addCommitment(ann), { photoKey: proof });
  sandbox.advance(DAY);
  await addPhoto(sandbox, ann, unused);

  await sandbox.runJob(sandbox.now() + UPLOAD_LIFETIME - 1);
  expect([...sandbox.files.keys()]).toEqual([proof, unused]);

  sandbox.advance(1);
  await Promise.all([sandbox.runJob(), sandbox.runJob()]);
  expect([...sandbox.files.keys()]).toEqual([proof]);
  expect(await keysHeld(sandbox)).toEqual([proof]);
});

test('a photo that is attached just after the job has found it expired is kept', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const photoKey = await addPhoto(sandbox, ann);
  sandbox.advance(UPLOAD_LIFETIME);
  const commitment = await sandbox.addCommitment(ann, { requiresProof: true });

  beforeNext(sandbox.db, 'runTransaction', () => sandbox.complete(commitment, { photoKey }));
  await runSteps({ clearExpiredUploads }, sandbox.context());

  expect((await sandbox.get(paths.commitments.doc(commitment.id)))?.completion?.photo?.key).toBe(photoKey);
  expect(sandbox.files.has(photoKey)).toBe(true);
});

test("a photo that is being cleared can't be attached, and can be sent again afterwards", async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const photoKey = await addPhoto(sandbox, ann);
  beforeNext(sandbox.services.media, 'remove', crash);
  await expect(sandbox.runJob(sandbox.now() + UPLOAD_LIFETIME)).rejects.toThrow('clearExpiredUploads');
  const commitment = await sandbox.addCommitment(ann, { requiresProof: true, deadline: sandbox.now() + DAY });

  await expect(sandbox.complete(commitment, { photoKey })).rejects.toMatchObject({ code: 'photo-missing' });
  await expect(addPhoto(sandbox, ann, photoKey)).rejects.toThrow('still being cleared');

  await sandbox.runJob(sandbox.now() + HOUR);
  expect(await keysHeld(sandbox)).toEqual([]);
  await addPhoto(sandbox, ann, photoKey);
  await sandbox.complete(commitment, { photoKey });
  expect(sandbox.files.has(photoKey)).toBe(true);
});

test('an upload that crashes half-way can be sent again, and is otherwise cleared', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const [retried, abandoned] = [newPhotoKey(ann), newPhotoKey(ann)];
  for (const key of [retried, abandoned]) {
    beforeNext(sandbox.services.media, 'put', async () => beforeNext(sandbox.db, 'runTransaction', crash));
    await expect(addPhoto(sandbox, ann, key)).rejects.toThrow('Crashed');
  }
  expect(sandbox.files.size).toBe(2);

  await addPhoto(sandbox, ann, retried);
  await sandbox.runJob(sandbox.now() + HOUR);
  expect(await keysHeld(sandbox)).toEqual([retried]);
});

test('an upload that lands after its account was deleted leaves nothing', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  beforeNext(sandbox.services.media, 'put', async () => {
    await sandbox.command(ann, 'deleteAccount', { handle: ann.handle });
    await sandbox.runJob();
  });

  await expect(addPhoto(sandbox, ann)).rejects.toThrow('removed during the upload');
  expect(await keysHeld(sandbox)).toEqual([]);
});

test('a photo’s removal that stopped half-way is finished when the device asks again', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const [run, photoKey] = [await sandbox.addCommitment(ann), await addPhoto(sandbox, ann)];
  await sandbox.complete(run, { photoKey });
  beforeNext(sandbox.services.media, 'remove', crash);
  await expect(sandbox.act(ann, removePhoto(run, photoKey))).rejects.toThrow('Crashed');

  await sandbox.act(ann, removePhoto(run, photoKey));
  expect(await keysHeld(sandbox)).toEqual([]);
});
