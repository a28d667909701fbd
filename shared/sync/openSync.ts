import { paths } from '@/domain/store/paths';
import type { Remote } from '@/shared/services/firebase/remote';
import { accountStorage, type DeviceStorage } from '@/shared/services/storage';

import { OWN_LISTS } from './cache/entry';
import { openCache } from './cache/openCache';
import { openWatches } from './cache/watches';
import { openConnection } from './openConnection';
import { openDrafts } from './openDrafts';
import { openOverlay } from './openOverlay';
import { peopleLoader } from './peopleLoader';
import { QUEUE_MIGRATIONS } from './queue/migrations';
import { openQueue, type QueueOptions } from './queue/openQueue';

export const QUEUE_SCOPE = 'queue';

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

  const drafts = await openDrafts({ ...options, now, storage: accountStorage(storage, memberId, 'drafts') });
  const cache = await openCache({ ...options, now, storage: accountStorage(storage, memberId, 'cache') });
  const watches = openWatches({ cache, remote });
  const knowledge = { memberId, cached: cache.documents, onError: oncePerMessage(options.onError) };
  const queue = await openQueue({
    ...options,
    ...knowledge,
    storage: accountStorage(storage, memberId, QUEUE_SCOPE, QUEUE_MIGRATIONS),
    send: (actions) => remote.command('sendActions', { actions, deviceTime: now() }),
    // A background task listens to no list, so the saved ones have yet to hear of what it has sent.
    caughtUp: () =>
      watches.caughtUp() && Object.values(OWN_LISTS).every((key) => key in watches.states.getState()),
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
    drafts,
    overlay: overlay.store,
    connection: connection.store,
    setNetwork: connection.setNetwork,
    loadPeople: peopleLoader({ memberId, remote, cache, now }),
    close() {
      for (const part of [connection, overlay, queue, watches, cache, drafts]) part.close();
    },
  };
}

export type Sync = Awaited<ReturnType<typeof openSync>>;
