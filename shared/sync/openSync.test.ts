import { openCommitment } from '@/domain/commitment';
import { overlayCommitments } from '@/domain/overlay';
import { HOUR, SECOND } from '@/domain/time';
import { ownOpenCommitments } from '@/shared/data/queries';
import { memoryStorage } from '@/tests/support/memoryStorage';

import { openSync } from './openSync';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.clearAllTimers());

test('an item made and completed offline stays on screen through a restart, a stale snapshot and a failed upload', async () => {
  const commitment = openCommitment({
    id: 'run',
    ownerId: 'ann',
    createdAt: 0,
    title: 'Run',
    note: '',
    deadline: HOUR,
    visibility: 'peers',
    requiresProof: true,
  });
  const completion = { id: 'done', completedAt: 0, photo: { key: 'ann_photo', width: 4, height: 3 } };
  const storage = memoryStorage();
  const steps: string[] = [];
  const step = async (name: string) => void steps.push(`${name} at ${Date.now() / SECOND}`);
  let snapshot;
  let ids = 0;
  const launch = () =>
    openSync({
      memberId: 'ann',
      storage,
      now: Date.now,
      newId: () => `action-${ids++}`,
      remote: {
        listen(_, { onDocs }) {
          snapshot = onDocs;
          return () => {};
        },
        write: () => step('create'),
        command: step,
        reconnect: async () => {},
      } as never,
      async uploadPhoto() {
        await step('upload');
        if (Date.now() === 0) throw new Error('Connection reset');
      },
      releasePhoto() {},
      onRefusal() {},
      onStorageFault() {},
    });

  const killed = await launch();
  await killed.queue.add({ kind: 'create', payload: { commitment } });
  await killed.queue.add({ kind: 'complete', payload: { commitment, completion: completion as never } });
  killed.close();

  const sync = await launch();
  sync.watches.watch({ key: 'open', specs: [ownOpenCommitments('ann')] as never });
  sync.setOnline(true);
  snapshot([]);
  for (let second = 0; second < 3; second++) {
    const shown = overlayCommitments(
      sync.cache.get('open')?.docs as never,
      sync.queue.store.getState().actions,
      'ann',
    );
    expect(shown).toMatchObject([{ id: 'run', state: 'done' }]);
    await jest.advanceTimersByTimeAsync(SECOND);
  }
  expect(steps).toEqual(['create at 0', 'upload at 0', 'upload at 2', 'complete at 2']);
});
