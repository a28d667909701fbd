import { randomUUID } from 'node:crypto';

import type { Commitment } from '@/domain/commitment';
import type { FocusSession } from '@/domain/focus';
import { paths } from '@/domain/paths';
import { MINUTE } from '@/domain/time';

import { sampleSession } from '../support/domainSamples';
import { addPhoto, newPhotoKey } from '../support/photos';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

async function addSession(sandbox: Sandbox, commitment: Commitment, fields?: Partial<FocusSession>) {
  const id = randomUUID();
  await sandbox.set(paths.focusSessions.doc(id), sampleSession(commitment, { id, ...fields }));
  return id;
}

test("a photo proves a commitment only if it is the caller's own upload, and not in use", async ({
  sandbox,
}) => {
  const [ann, ben] = [await sandbox.addMember(), await sandbox.addMember()];
  const first = await sandbox.addCommitment(ann, { requiresProof: true });
  await expect(sandbox.complete(first)).rejects.toMatchObject({ code: 'proof-missing' });

  const key = await addPhoto(sandbox, ann);
  await sandbox.complete(first, { photoKey: key });
  expect(await sandbox.all(paths.completions(first.id))).toMatchObject([
    { photo: { key, width: 40, height: 30 } },
  ]);

  const avatar = await addPhoto(sandbox, ann);
  await sandbox.command(ann, 'setAvatar', { photoKey: avatar });
  const second = await sandbox.addCommitment(ann, { requiresProof: true });
  for (const unfit of [key, avatar, await addPhoto(sandbox, ben), newPhotoKey(ann)]) {
    await expect(sandbox.complete(second, { photoKey: unfit })).rejects.toMatchObject({
      code: 'photo-missing',
    });
  }
  expect(await sandbox.get(paths.photos.doc(key))).toMatchObject({
    use: { kind: 'proof', commitmentId: first.id },
    expiresAt: null,
  });
});

test('a finished session proves its commitment, and brings its minutes and its photo', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const essay = await sandbox.addCommitment(ann, { requiresProof: true });
  const focusSessionId = await addSession(sandbox, essay);
  sandbox.advance(25 * MINUTE);
  const key = await addPhoto(sandbox, ann);
  await sandbox.command(ann, 'attachSessionPhoto', { sessionId: focusSessionId, photoKey: key });
  await sandbox.complete(essay, { focusSessionId, photoKey: key });

  expect(await sandbox.all(paths.completions(essay.id))).toMatchObject([
    { focusSessionId, focusMinutes: 25, photo: { key } },
  ]);
  expect((await sandbox.get(paths.photos.doc(key)))?.use).toEqual({ kind: 'proof', commitmentId: essay.id });
});

test("a session that is unfinished, another's, linked elsewhere or too long to fit proves nothing", async ({
  sandbox,
}) => {
  const essay = await sandbox.addCommitment(await sandbox.addMember(), { requiresProof: true });
  sandbox.advance(25 * MINUTE);
  const flaws: Partial<FocusSession>[] = [
    { state: 'interrupted' },
    { ownerId: 'ben' },
    { commitmentId: randomUUID() },
    { startedAt: essay.createdAt - 1 },
    { plannedMinutes: 26 },
  ];
  const unfit = await Promise.all(flaws.map((flaw) => addSession(sandbox, essay, flaw)));
  for (const focusSessionId of [...unfit, randomUUID()]) {
    await expect(sandbox.complete(essay, { focusSessionId })).rejects.toMatchObject({
      code: 'session-unfit',
    });
  }
});

test('the same minutes prove only one commitment, and sessions back to back both count', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const createdAt = sandbox.now();
  sandbox.advance(120 * MINUTE);
  async function proveWith(startMinute: number, plannedMinutes: number) {
    const essay = await sandbox.addCommitment(ann, { requiresProof: true, createdAt });
    const startedAt = createdAt + startMinute * MINUTE;
    return sandbox.complete(essay, {
      focusSessionId: await addSession(sandbox, essay, { startedAt, plannedMinutes }),
    });
  }

  await proveWith(30, 25);
  for (const [start, minutes] of [
    [6, 25],
    [54, 25],
    [40, 5],
    [0, 90],
  ] as const) {
    await expect(proveWith(start, minutes)).rejects.toMatchObject({ code: 'session-unfit' });
  }
  await proveWith(55, 25);
  await proveWith(5, 25);
  expect((await sandbox.all(paths.focusSessions)).filter(({ usedAsProof }) => usedAsProof)).toHaveLength(3);
});

test('a session-based commitment takes only a session of its full length', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const study = await sandbox.addCommitment(ann, { focusMinutes: 50 });
  sandbox.advance(55 * MINUTE);
  const tooLittle = {
    photoKey: await addPhoto(sandbox, ann),
    focusSessionId: await addSession(sandbox, study, { plannedMinutes: 49 }),
  };
  await expect(sandbox.complete(study, tooLittle)).rejects.toMatchObject({ code: 'session-missing' });

  await sandbox.complete(study, { focusSessionId: await addSession(sandbox, study, { plannedMinutes: 50 }) });
  expect(await sandbox.all(paths.completions(study.id))).toMatchObject([{ focusMinutes: 50 }]);
});

test('proof that is not needed never costs the completion', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const lost = { photoKey: newPhotoKey(ann), focusSessionId: randomUUID(), caption: 'Kept' };
  const plain = await sandbox.addCommitment(ann);
  await sandbox.complete(plain, lost);
  expect(await sandbox.all(paths.completions(plain.id))).toMatchObject([
    { caption: 'Kept', photo: null, focusSessionId: null },
  ]);

  const proven = await sandbox.addCommitment(ann, { requiresProof: true });
  const key = await addPhoto(sandbox, ann);
  await sandbox.complete(proven, { ...lost, photoKey: key });
  expect(await sandbox.all(paths.completions(proven.id))).toMatchObject([
    { photo: { key }, focusSessionId: null },
  ]);
});
