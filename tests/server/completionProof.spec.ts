import { randomUUID } from 'node:crypto';

import type { Commitment } from '@/domain/commitments/commitment';
import type { FocusSession } from '@/domain/commitments/focus';
import { bestProof } from '@/domain/commitments/focusTimer';
import { paths } from '@/domain/store/paths';
import { MINUTE } from '@/domain/time';

import { sampleSession } from '../support/domainSamples';
import { complete } from '../support/intents';
import { addPhoto, newPhotoKey } from '../support/photos';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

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
  for (const unfit of [key, avatar, await addPhoto(sandbox, ben)]) {
    await expect(sandbox.complete(second, { photoKey: unfit })).rejects.toMatchObject({
      code: 'not-allowed',
    });
  }
  await expect(sandbox.complete(second, { photoKey: newPhotoKey(ann) })).rejects.toMatchObject({
    code: 'photo-missing',
  });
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
  for (const id of [...unfit, randomUUID()]) {
    // The stored session counts, whatever the device says of it.
    const session = sampleSession(essay, { id });
    await expect(sandbox.act({ id: essay.ownerId }, complete(essay, { session }))).rejects.toMatchObject({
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

test('a session that is not needed never costs the completion', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  for (const photoKey of [null, await addPhoto(sandbox, ann)]) {
    const essay = await sandbox.addCommitment(ann, { requiresProof: photoKey !== null });
    const focusSessionId = await addSession(sandbox, essay, { state: 'interrupted' });
    await sandbox.complete(essay, { photoKey, focusSessionId, caption: 'Kept' });
    expect(await sandbox.all(paths.completions(essay.id))).toMatchObject([
      { caption: 'Kept', photo: photoKey && { key: photoKey }, focusSessionId: null },
    ]);
  }
});

test('after one of two overlapping sessions is refused, a new and shorter one is chosen and accepted', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const essay = await sandbox.addCommitment(ann, { requiresProof: true });
  const study = await sandbox.addCommitment(ann, { requiresProof: true });
  await Promise.all([addSession(sandbox, essay), addSession(sandbox, study)]);
  const withBestProof = async (commitment: Commitment) =>
    complete(commitment, { session: bestProof(await sandbox.all(paths.focusSessions), commitment) });

  sandbox.advance(25 * MINUTE);
  const both = sandbox.send(ann, await withBestProof(essay), await withBestProof(study));
  expect(await resultsOf(both)).toEqual(['applied', 'session-unfit']);

  const focusSessionId = await addSession(sandbox, study, { startedAt: sandbox.now(), plannedMinutes: 5 });
  sandbox.advance(5 * MINUTE);
  await sandbox.act(ann, await withBestProof(study));
  expect(await sandbox.all(paths.completions(study.id))).toMatchObject([{ focusSessionId, focusMinutes: 5 }]);
});
