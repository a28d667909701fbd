import { seedCircle } from '@/dev/seed/seedCircle';
import { paths } from '@/domain/store/paths';

import { expect, test } from '../support/server';

test('the seed leaves Maya one completion short of a milestone, with peers and a request waiting', async ({
  sandbox,
}) => {
  const { maya, sam } = await seedCircle(sandbox);

  expect(await sandbox.get(paths.streaks.doc(maya.id))).toMatchObject({ current: 6, best: 6 });
  expect((await sandbox.get(paths.access.doc(maya.id)))?.peerIds).toHaveLength(4);
  const pending = (await sandbox.all(paths.peerLinks)).filter(({ status }) => status === 'pending');
  expect(pending).toMatchObject([{ requesterId: sam.id, addresseeId: maya.id }]);

  const commitments = await sandbox.all(paths.commitments);
  expect(commitments.some(({ completion }) => completion?.photo && completion.focusMinutes)).toBe(true);
  expect(new Set(commitments.map(({ state }) => state))).toEqual(new Set(['open', 'done', 'failed']));
  expect(commitments.filter(({ state, deadline }) => state === 'open' && deadline <= sandbox.now())).toEqual(
    [],
  );
});
