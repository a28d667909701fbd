import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { fromRoot } from '@/dev/stack/paths';
import { ACTIONS } from '@/domain/actions';
import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { migrationTriggers } from '@/functions/src/modules/migration';
import { addShards, passPath } from '@/functions/src/modules/migration/addShards';
import { storeUpload } from '@/functions/src/modules/photos/storeUpload';
import { setShardCount, shardOf } from '@/functions/src/platform/shards';
import { createClock } from '@/shared/services/clock/createClock';
import { openSync } from '@/shared/sync/openSync';

import { catchUp } from '../support/groups';
import { greyJpeg } from '../support/jpeg';
import { memoryStorage } from '../support/memoryStorage';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

// Release 1.1.0 wrote both files: its seed's database, and Maya's browser after a spell offline.
// Every later release must open them, so they are never rewritten.
const linesOf = (name: string) =>
  readFileSync(fromRoot(`tests/formats/${name}`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));

const DATABASE = linesOf('firestore.v1.jsonl');
const DEVICE = new Map<string, { value: any }>(linesOf('device.v1.jsonl'));

const maya = { id: DEVICE.get('upheld/session/member')!.value };
const storedUnder = (storage: string) =>
  [...DEVICE].filter(([key]) => key.includes(`/${maya.id}/${storage}/`));

const titled = async (sandbox: Sandbox, title: string) =>
  (await sandbox.all(paths.commitments)).find((commitment) => commitment.title === title);

test.beforeEach(async ({ sandbox }) => {
  const batch = sandbox.db.batch();
  for (const [path, doc] of DATABASE) batch.set(sandbox.db.doc(path), doc);
  await batch.commit();
  sandbox.setTime(DEVICE.get('upheld/clock/state')!.value.floor + 5 * MINUTE);
});

async function openMayasDevice(sandbox: Sandbox) {
  const storage = memoryStorage();
  DEVICE.forEach((value, key) => storage.items.set(key, JSON.stringify(value)));
  const clock = createClock(storage, { wall: sandbox.now, steady: () => 0 });
  await clock.restore();
  const errors: unknown[] = [];
  const sync = await openSync({
    memberId: maya.id,
    storage,
    clock,
    newId: randomUUID,
    remote: {
      command: (name, input) => sandbox.command(maya, name, input),
      listen: () => () => undefined,
      read: async () => [],
      reconnect: async () => undefined,
    },
    uploadPhoto: (key) => storeUpload({ ...sandbox.context(), uid: maya.id }, key, greyJpeg()),
    releasePhoto() {},
    onStorageFault: (error) => errors.push(error),
    onError: (error) => errors.push(error),
  });
  return { ...sync, errors, actions: () => sync.queue.store.getState().actions };
}

test('a device of format 1 opens whole, shows what was waiting, and syncs all of it', async ({ sandbox }) => {
  const device = await openMayasDevice(sandbox);
  for (const [key, { value }] of storedUnder('cache')) {
    expect(device.cache.get(key.split('/cache/')[1]), key).toEqual(value.entry);
  }
  expect(device.actions()).toHaveLength(storedUnder('queue').length);
  const kinds = new Set(device.actions().map(({ kind }) => kind));
  expect(kinds.size).toBe(13);
  expect(Object.keys(ACTIONS)).toEqual(expect.arrayContaining([...kinds]));

  const changed = {
    'Water the plants': { state: 'open', visibility: 'peers' },
    'Sign up for the spring 10K': { note: 'Early-bird price ends Sunday' },
    'Clear the desk': {
      state: 'done',
      completion: { caption: 'There was a desk under there', photo: { width: 40 } },
    },
    'Write 500 words of chapter 4': { state: 'done', completion: { focusMinutes: 5 } },
    'Play the nocturne without stopping': { reactions: { [maya.id]: '🔥' }, commentCount: 1 },
    'Send chapter 3 to my supervisor': { commentCount: 1 },
  };
  const shown = Object.values(device.overlay.getState().expected.commitments!);
  expect(Object.fromEntries(shown.map((commitment) => [commitment?.title, commitment]))).toMatchObject(
    changed,
  );

  device.setNetwork(true);
  await expect
    .poll(() => device.actions().filter(({ verdict }) => verdict?.status !== 'applied'))
    .toEqual([]);
  device.close();

  for (const [title, fields] of Object.entries(changed))
    expect(await titled(sandbox, title)).toMatchObject(fields);
  expect(await titled(sandbox, 'Renew my passport')).toBeUndefined();
  const nocturne = await titled(sandbox, 'Play the nocturne without stopping');
  expect(await sandbox.all(paths.comments(nocturne!.id))).toMatchObject([{ body: 'Encore!' }]);
  expect(await sandbox.get(paths.profiles.doc(maya.id))).toMatchObject({ displayName: 'Maya O.' });
  expect(await sandbox.get(paths.settings.doc(maya.id))).toMatchObject({ celebrated: { milestone: 7 } });
  expect(await sandbox.get(paths.streaks.doc(maya.id))).toMatchObject({ current: 7 });
  expect((await sandbox.all(paths.focusSessions)).filter(({ photo }) => photo)).toHaveLength(1);
  const routines = await sandbox.all(paths.recurring({ holderId: maya.id, groupId: null }));
  expect(routines.sort((a, b) => a.createdAt - b.createdAt)).toMatchObject([
    {
      endedAt: expect.any(Number),
      versions: [{ title: 'Three lines in my journal', visibility: 'private' }],
    },
    {
      endedAt: null,
      versions: [
        { title: 'Floss', active: true },
        { title: 'Floss', active: false },
      ],
    },
  ]);
  expect(device.errors).toEqual([]);
});

test('a database of format 1 takes new actions, goes on through the job, and loses a deleted account', async ({
  sandbox,
}) => {
  const { id } = (await titled(sandbox, 'Send chapter 3 to my supervisor'))!;
  const priya = (await sandbox.all(paths.profiles)).find(({ handle }) => handle.startsWith('priya'))!;
  const outcomesBefore = (await sandbox.all(paths.commitments)).filter(
    (one) => one.state !== 'open' && one.ownerId === maya.id && one.id !== id,
  );

  await sandbox.comment(priya, { id }, 'Thursday?');
  await sandbox.react(priya, { id }, '💪');
  expect(await sandbox.get(paths.commitments.doc(id))).toMatchObject({
    commentCount: 3,
    reactions: { [priya.id]: '💪' },
  });

  await sandbox.command(priya, 'deleteAccount', { handle: priya.handle });
  // The first run gives out the shards.
  await sandbox.runJob();
  await catchUp(sandbox, sandbox.now() + DAY + 2 * HOUR);
  const chapter = (await sandbox.get(paths.commitments.doc(id)))!;
  expect([chapter.commentCount, Object.keys(chapter.reactions).length]).toEqual([1, 2]);

  const commitments = await sandbox.all(paths.commitments);
  expect(commitments).toEqual(expect.arrayContaining(outcomesBefore));
  expect(commitments.filter(({ state, deadline }) => state === 'open' && deadline <= sandbox.now())).toEqual(
    [],
  );
  expect(
    commitments.filter(({ title, state }) => title.startsWith('Stretch') && state === 'open'),
  ).toHaveLength(4);
});

const runOutOfTime = (sandbox: Sandbox) =>
  addShards({ ...sandbox.context(), shard: 0, hasTime: () => false, takeTurn: () => true });

test('runs with time for one page each add every shard, and change nothing else', async ({ sandbox }) => {
  setShardCount(sandbox.db, 16);
  await runOutOfTime(sandbox);
  expect(await sandbox.get(passPath)).toMatchObject({
    part: 0,
    after: expect.stringMatching(/^commitments/),
  });
  for (let run = 0; run < 4; run++) await runOutOfTime(sandbox);

  const expected = DATABASE.map(([path, doc]) => {
    const [collection, id, beneath = 'inbox'] = path.split('/');
    if (collection === 'commitments' && doc.state === 'open')
      return { ...doc, shard: shardOf(doc.ownerId, 16) };
    return ['accounts', 'streaks'].includes(collection) && beneath === 'inbox'
      ? { ...doc, shard: shardOf(id, 16) }
      : doc;
  });
  const stored = await sandbox.db.getAll(...DATABASE.map(([path]) => sandbox.db.doc(path)));
  expect(stored.map((doc) => doc.data())).toEqual(expected);
});

test('what falls due before it has a shard, or is written behind a pass, is still handled', async ({
  sandbox,
}) => {
  const overdue = async () =>
    (await sandbox.all(paths.commitments)).filter(
      ({ state, deadline }) => state === 'open' && deadline <= sandbox.now(),
    );
  await sandbox.runJob(sandbox.now() + DAY);
  const [waiting] = await overdue();
  await sandbox.db
    .doc(paths.commitments.doc('0'))
    .set({ ...waiting!, id: '0', recurringId: null, groupId: null });
  await catchUp(sandbox, sandbox.now() + MINUTE);
  expect(await overdue()).toMatchObject([{ id: '0' }]);

  await catchUp(sandbox, sandbox.now() + HOUR);
  expect(await overdue()).toEqual([]);
  await sandbox.runJob(sandbox.now() + HOUR);
  expect(await sandbox.get(passPath)).toMatchObject({ dueAt: null });
});

test('a trigger gives its shard to what release 1 writes later, unless that is gone again', async ({
  sandbox,
}) => {
  const { shardCommitment } = migrationTriggers({}, { value: () => 16 });
  const open = (await sandbox.all(paths.commitments)).filter(({ state }) => state === 'open');
  const [kept, deleted] = await sandbox.db.getAll(
    ...open.map(({ id }) => sandbox.db.doc(paths.commitments.doc(id))),
  );
  await deleted!.ref.delete();
  for (const after of [kept, deleted]) await shardCommitment.run({ data: { after } } as never);

  expect((await kept!.ref.get()).data()).toEqual({ ...open[0], shard: shardOf(open[0]!.ownerId, 16) });
  expect((await deleted!.ref.get()).exists).toBe(false);
});
