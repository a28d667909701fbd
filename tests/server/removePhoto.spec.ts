import { paths } from '@/domain/store/paths';
import { MINUTE } from '@/domain/time';

import { addGroup } from '../support/groups';
import { edit, madeAt, removePhoto } from '../support/intents';
import { pathsMentioning } from '../support/mentions';
import { addPhoto, newPhotoKey } from '../support/photos';
import { expect, test } from '../support/server';
import { resultsOf } from '../support/verdicts';

const TOLD = { peers: ['ann', 'peer'], group: ['ann', 'mate'], private: ['ann'] };

for (const visibility of ['peers', 'group', 'private'] as const) {
  test(`a ${visibility} post’s photo leaves the server, and only its audience’s devices are told`, async ({
    sandbox,
  }) => {
    const [ann, peer, mate] = await Promise.all([
      sandbox.addMember(),
      sandbox.addMember(),
      sandbox.addMember(),
    ]);
    const groupId = await addGroup(sandbox, await sandbox.addMember(), [ann, mate]);
    await sandbox.makePeers(ann, peer);
    const run = await sandbox.addCommitment(ann, {
      visibility,
      groupId: visibility === 'group' ? groupId : null,
    });
    const photoKey = await addPhoto(sandbox, ann);
    await sandbox.complete(run, { photoKey, caption: 'Made it' });

    expect(await resultsOf(sandbox.send(peer, removePhoto(run, photoKey)))).toEqual(['commitment-gone']);
    await sandbox.act(ann, removePhoto(run, newPhotoKey(ann)));
    expect([...sandbox.files.keys()]).toEqual([photoKey]);

    await sandbox.send(ann, removePhoto(run, photoKey), removePhoto(run, photoKey));
    // Another tab's upload of it arrives only now.
    await addPhoto(sandbox, ann, photoKey);
    expect([...sandbox.files.keys(), ...(await pathsMentioning(sandbox.db, [photoKey]))]).toEqual([]);
    expect(await sandbox.get(paths.commitments.doc(run.id))).toMatchObject({
      state: 'done',
      completion: { photo: null, photoRemoved: true, caption: 'Made it' },
    });
    const told: string[] = [];
    for (const [name, { id }] of Object.entries({ ann, peer, mate })) {
      if ((await sandbox.get(paths.access.doc(id)))?.takenDownAt) told.push(name);
    }
    expect(told).toEqual(TOLD[visibility]);
  });
}

test('peers’ devices are told when an outcome turns private, and not when an open commitment does', async ({
  sandbox,
}) => {
  const [ann, peer] = [await sandbox.addMember(), await sandbox.addMember()];
  await sandbox.makePeers(ann, peer);
  const [run, swim] = [await sandbox.addCommitment(ann), await sandbox.addCommitment(ann)];
  const toldAt = async () => (await sandbox.get(paths.access.doc(peer.id)))?.takenDownAt;
  sandbox.advance(MINUTE);
  await sandbox.complete(run);

  await sandbox.act(ann, edit(swim, { visibility: 'private' }));
  expect(await toldAt()).toBeUndefined();
  await sandbox.act(ann, madeAt(run.createdAt, edit(run, { visibility: 'private' })));
  expect(await toldAt()).toBe(sandbox.now());
});
