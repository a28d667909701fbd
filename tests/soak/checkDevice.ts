import type { Access } from '@/domain/access';
import { type Action, payloadsOf } from '@/domain/actions';
import type { Commitment } from '@/domain/commitment';
import { paths } from '@/domain/paths';
import { QUEUE_SHELF } from '@/shared/sync/openSync';

import type { App } from './app';

const isFor = ({ id, peerIds, groupIds }: Access, { ownerId, visibility, groupId }: Commitment) =>
  ownerId === id ||
  { private: false, peers: peerIds.includes(ownerId), group: groupIds.includes(`${groupId}`) }[visibility];

/** The ids of those commitments that are not the member's to see, and of which the device holds any trace. */
export function leaksOn({ device, sync }: App, access: Access, commitments: Commitment[]) {
  const stored = [...device.storage.items];
  const isQueued = ([key]: [string, string]) => key.includes(`/${QUEUE_SHELF}/`);
  const cached = JSON.stringify([sync.cache.entries(), stored.filter((item) => !isQueued(item))]);
  // The member's own reaction or comment may name such an item, but only by its id.
  const queued = JSON.stringify([sync.queue.store.getState(), stored.filter(isQueued)]);
  return commitments
    .filter((commitment) => !isFor(access, commitment))
    .filter(({ id, title, groupId }) => cached.includes(id) || (!groupId && queued.includes(title)))
    .map(({ id }) => id);
}

/** At any moment, online or not, the cache in memory holds no item of someone whom it knows to be no peer. */
export function knownLeaksOn({ sync: { cache, memberId } }: App, actions: Action[]) {
  const known = [memberId, ...(cache.getDoc(paths.access.doc(memberId))?.peerIds ?? [])];
  const cached = JSON.stringify(cache.entries());
  return payloadsOf(actions, 'create')
    .filter(({ commitment: { id, ownerId } }) => !known.includes(ownerId) && cached.includes(id))
    .map(({ commitment }) => `${commitment.id} on a device of ${memberId}`);
}
