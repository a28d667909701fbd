import { type PendingAction, photoOf } from '@/domain/actions';
import { paths } from '@/domain/paths';
import { listenerPool } from '@/shared/cache/listenerPool';
import { openCache } from '@/shared/cache/openCache';
import { watchRegistry } from '@/shared/cache/watchRegistry';
import { accountShelf, type DeviceStorage } from '@/shared/device/shelf';
import { peopleLoader } from '@/shared/people/peopleLoader';
import { deliverer } from '@/shared/queue/deliver';
import { openQueue, type QueueOptions } from '@/shared/queue/openQueue';

import type { Remote } from './remote';

export const QUEUE_SHELF = 'queue';

type SyncOptions = Pick<QueueOptions, 'now' | 'newId' | 'onRefusal' | 'onStorageFault'> & {
  memberId: string;
  storage: DeviceStorage;
  remote: Remote;
  uploadPhoto(key: string): Promise<unknown>;
  /** No pending action needs this photo any more. */
  releasePhoto(key: string): void;
};

/** One account's cache, listeners and queue on one device. It knows nothing of React or the platform. */
export async function openSync(options: SyncOptions) {
  const { memberId, storage, remote, releasePhoto } = options;
  const pool = listenerPool(remote);

  function onGone(action: PendingAction) {
    const photo = photoOf(action);
    if (photo) releasePhoto(photo.key);
  }

  const [cache, queue] = await Promise.all([
    openCache({ ...options, shelf: accountShelf(storage, memberId, 'cache') }),
    openQueue({
      ...options,
      shelf: accountShelf(storage, memberId, QUEUE_SHELF),
      deliver: deliverer(options),
      caughtUp: (): boolean => pool.caughtUp() && !watches.anyFailed(),
      onGone,
    }),
  ]);
  const watches = watchRegistry({ cache, pool });
  watches.watch({ key: paths.access.doc(memberId), keep: 'always' });
  let wasOffline = false;

  return {
    memberId,
    remote,
    cache,
    queue,
    watches,
    expireListeners: pool.expire,
    loadPeople: peopleLoader({ ...options, cache }),
    setOnline(online: boolean) {
      // Should this fail, the SDK still reconnects in its own time.
      if (online && wasOffline) remote.reconnect().catch(() => undefined);
      wasOffline = !online;
      queue.setOnline(online);
    },
    close() {
      for (const part of [queue, watches, pool, cache]) part.close();
    },
  };
}

export type Sync = Awaited<ReturnType<typeof openSync>>;
