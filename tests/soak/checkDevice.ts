import { payloadsOf } from '@/domain/actions/payloadsOf';
import type { Commitment } from '@/domain/commitments/commitment';
import type { Access } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { QUEUE_SCOPE } from '@/shared/sync/openSync';

import type { App } from './app';
import { wordsIn } from './words';
import type { Deed } from './world';

const isFor = ({ id, peerIds, groupIds }: Access, { ownerId, visibility, groupId }: Commitment) =>
  ownerId === id ||
  { private: false, peers: peerIds.includes(ownerId), group: groupIds.includes(`${groupId}`) }[visibility];

/** The ids of those commitments that are not the member's to see, and of which the device holds any trace. */
export function leaksOn({ device, sync }: App, access: Access, commitments: Commitment[]) {
  const stored = [...device.storage.items];
  const isQueued = ([key]: [string, string]) => key.includes(`/${QUEUE_SCOPE}/`);
  const cached = JSON.stringify([sync.cache.entries(), stored.filter((item) => !isQueued(item))]);
  // The member's own reaction or comment may name such an item, but only by its id.
  const queued = JSON.stringify([sync.queue.store.getState(), stored.filter(isQueued)]);
  return commitments
    .filter((commitment) => !isFor(access, commitment))
    .filter(({ id, title }) => cached.includes(id) || wordsIn(title).some((words) => queued.includes(words)))
    .map(({ id }) => id);
}

/** At any moment, online or not, the cache in memory holds no item of someone whom it knows to be no peer. */
export function knownLeaksOn({ sync: { cache, memberId } }: App, deeds: Deed[]) {
  // A full disk can cost a device its access document. It then shows nothing until it has one again.
  const access = cache.getDoc(paths.access.doc(memberId));
  if (!access) return [];
  const known = [memberId, ...access.peerIds];
  const hidden = payloadsOf(
    deeds.filter(({ device }) => !known.includes(device.member.id)),
    'create',
  );
  return cache.entries().flatMap((entry) => {
    const cached = JSON.stringify(entry);
    return hidden
      .filter(({ commitmentId }) => cached.includes(commitmentId))
      .map(({ commitmentId }) => `${commitmentId} in "${entry.key}" on a device of ${memberId}`);
  });
}
