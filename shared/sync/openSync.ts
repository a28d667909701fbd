import { paths } from '@/domain/paths';
import { listenerPool } from '@/shared/cache/listenerPool';
import { openCache } from '@/shared/cache/openCache';
import { watchRegistry } from '@/shared/cache/watchRegistry';
import { accountShelf, type DeviceStorage } from '@/shared/device/shelf';
import { peopleLoader } from '@/shared/people/peopleLoader';
import { QUEUE_MIGRATIONS } from '@/shared/queue/migrations';
import { openQueue, type QueueOptions } from '@/shared/queue/openQueue';

import { openConnection } from './openConnection';
import { openOverlay } from './openOverlay';
import type { Remote } from './remote';

export const QUEUE_SHELF = 'queue';

type SyncOptions = Pick<
  QueueOptions,
  'memberId' | 'clock' | 'newId' | 'uploadPhoto' | 'releasePhoto' | 'onStorageFault' | 'onError'
> & { storage: DeviceStorage; remote: Remote };

/** The queue meets the same error again at every attempt. */
function oncePerMessage(report: (error: unknown) => void) {
  const reported = new Set<string>();
  return (error: unknown) => {
    if (!reported.has(String(error))) report(error);
    reported.add(String(error));
  };
}

/** One account's cache, listeners and queue on one device. It knows nothing of React or the platform. */
export async function openSync(options: SyncOptions) {
  const { memberId, storage } = options;
  const { now } = options.clock;
  const connection = openConnection(memberId, options.remote, now);
  const { remote } = connection;
  const pool = listenerPool(remote);

  const cache = await openCache({ ...options, now, shelf: accountShelf(storage, memberId, 'cache') });
  const watches = watchRegistry({ cache, pool });
  const knowledge = { memberId, cached: cache.documents, onError: oncePerMessage(options.onError) };
  const queue = await openQueue({
    ...options,
    ...knowledge,
    shelf: accountShelf(storage, memberId, QUEUE_SHELF, QUEUE_MIGRATIONS),
    send: (actions) => remote.command('sendActions', { actions, deviceTime: now() }),
    caughtUp: () => pool.caughtUp() && !watches.anyFailed(),
  });
  const overlay = openOverlay({ ...knowledge, cache, queue, now });

  connection.store.subscribe(({ online }, before) => online !== before.online && queue.setOnline(online));
  watches.watch({ key: paths.access.doc(memberId), keep: 'always' });

  return {
    memberId,
    remote,
    cache,
    queue,
    watches,
    overlay: overlay.store,
    connection: connection.store,
    setNetwork: connection.setNetwork,
    expireListeners: pool.expire,
    loadPeople: peopleLoader({ memberId, remote, cache, now }),
    close() {
      for (const part of [connection, overlay, queue, watches, pool, cache]) part.close();
    },
  };
}

export type Sync = Awaited<ReturnType<typeof openSync>>;
