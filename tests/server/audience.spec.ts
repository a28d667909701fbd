import { paths } from '@/domain/store/paths';
import { DAY, HOUR, MINUTE } from '@/domain/time';

import { at } from '../support/domainSamples';
import { comment, complete, create, edit, madeAt, photoAt, remove, unsent } from '../support/intents';
import { addPhoto, newPhotoKey } from '../support/photos';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

const START = at('2027-02-10T09:00Z');
const PRIVATE = { visibility: 'private' } as const;

test.beforeEach(({ sandbox }) => sandbox.setTime(START));

for (const hoursLate of [2, 30]) {
  test(`a switch to Private that syncs ${hoursLate} hours late covers the note, photo and caption after it`, async ({
    sandbox,
  }) => {
    const ann = await sandbox.addMember();
    const run = await sandbox.addCommitment(ann, { deadline: START + 2 * DAY });
    const [shown, key] = [{ ...run, ...PRIVATE }, newPhotoKey(ann)];
    const done = madeAt(START + 3 * MINUTE, complete(shown, { caption: 'For my eyes', photo: photoAt(key) }));
    sandbox.advance(hoursLate * HOUR);

    await sandbox.send(
      ann,
      madeAt(START + MINUTE, edit(run, PRIVATE)),
      madeAt(START + 2 * MINUTE, edit(shown, { note: 'A secret' })),
      done,
    );
    expect(await sandbox.all(paths.commitments)).toMatchObject([
      { ...PRIVATE, note: 'A secret', state: 'open' },
    ]);
    await addPhoto(sandbox, ann, key);
    await sandbox.send(ann, done);
    expect(await sandbox.all(paths.commitments)).toMatchObject([
      { ...PRIVATE, completion: { caption: 'For my eyes', photo: { key } } },
    ]);
  });
}

test('a switch to Private stands after the miss, though the rest of its edit is refused', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const run = await sandbox.addCommitment(ann);
  await sandbox.runJob(START + 3 * DAY);
  const batch = sandbox.send(ann, madeAt(START + MINUTE, edit(run, { ...PRIVATE, deadline: START + DAY })));

  expect(await resultsOf(batch)).toEqual(['deadline-passed']);
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    { ...PRIVATE, state: 'failed', deadline: run.deadline },
  ]);
});

test('a switch to Private stands though another device had brought the deadline forward', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const run = await sandbox.addCommitment(ann);
  await sandbox.act(ann, edit(run, { deadline: START + 15 * MINUTE }));
  sandbox.advance(20 * MINUTE);
  await sandbox.act(ann, edit(run, PRIVATE));
  expect(await sandbox.all(paths.commitments)).toMatchObject([PRIVATE]);
});

test('a commitment that was made and at once deleted or made Private offline is never stored as shared', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const [deleted, hidden] = [unsent(ann, START), unsent(ann, START)];
  const everStored = new Set<string>();
  const stop = sandbox.db.collection(paths.commitments.path).onSnapshot(({ docs }) => {
    everStored.add(docs.map((doc) => `${doc.get('visibility')} ${doc.get('state')}`).join());
  });
  await expect.poll(() => [...everStored]).toEqual(['']);

  sandbox.advance(2 * HOUR);
  await sandbox.send(
    ann,
    create(deleted),
    create(hidden),
    madeAt(START + MINUTE, remove(deleted)),
    madeAt(START + MINUTE, edit(hidden, PRIVATE)),
  );
  await expect.poll(() => [...everStored]).toEqual(['', 'private open']);
  await sandbox.runJob();
  await expect.poll(() => [...everStored]).toEqual(['', 'private open', 'private failed']);
  stop();
});

test('a stale device that still shows a commitment as shared does not share it again', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const run = await sandbox.addCommitment(ann);
  for (const intent of [edit(run, PRIVATE), edit(run, { note: 'Slowly' }), complete(run)]) {
    await sandbox.act(ann, intent);
  }
  expect(await sandbox.all(paths.commitments)).toMatchObject([{ ...PRIVATE, note: 'Slowly', state: 'done' }]);
});

test('words written as private are not published by a device that has not seen them', async ({ sandbox }) => {
  const ann = await sandbox.addMember();
  const [noted, discussed] = [
    await sandbox.addCommitment(ann, PRIVATE),
    await sandbox.addCommitment(ann, PRIVATE),
  ];
  await sandbox.send(ann, edit(noted, { note: 'A secret' }), comment(discussed, 'A secret'));

  const shares = [noted, discussed].map((shown) => edit(shown, { visibility: 'peers' }));
  expect(await resultsOf(sandbox.send(ann, ...shares))).toEqual(['changed-elsewhere', 'changed-elsewhere']);
  expect(await sandbox.all(paths.commitments)).toMatchObject([PRIVATE, PRIVATE]);
});

test('words written as private reach nobody when the commitment was shared in the meantime', async ({
  sandbox,
}) => {
  const ann = await sandbox.addMember();
  const run = await sandbox.addCommitment(ann, PRIVATE);
  await sandbox.act(ann, edit(run, { visibility: 'peers' }));

  const batch = sandbox.send(ann, comment(run, 'A secret'), edit(run, { note: 'A secret' }));
  expect(await resultsOf(batch)).toEqual(['no-longer-private', 'applied']);
  expect(await sandbox.all(paths.commitments)).toMatchObject([
    { ...PRIVATE, note: 'A secret', commentCount: 0 },
  ]);
});
