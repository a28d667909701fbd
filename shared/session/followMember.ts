import type { Access } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';
import { reportUnexpected } from '@/shared/services/registry';
import type { Sync } from '@/shared/sync/openSync';

import type { Session } from './sessionStore';

type Followers = {
  onSession(session: Session): void;
  /** A peer, a group, a post or a photo is gone. */
  onAccessRevoked(): void;
  onDeleted(): void;
};

const audiencesOf = (access: Access | undefined) =>
  access && !access.suspension ? [...access.peerIds, ...access.groupIds] : [];

/** Works out the session's stage from the member's own documents, cached ones first. */
export function followMember(sync: Sync, { onSession, onAccessRevoked, onDeleted }: Followers) {
  const { memberId, cache, watches } = sync;
  const accessPath = paths.access.doc(memberId);
  const own = {
    account: paths.accounts.doc(memberId),
    profile: paths.profiles.doc(memberId),
    preferences: paths.settings.doc(memberId),
  };
  let lastAccess: Access | undefined;
  let wasReady = false;

  function update() {
    const [before, access] = [lastAccess, cache.getDoc(accessPath)];
    lastAccess = access;
    if (access ? !access.active : before) return onDeleted();
    if (!access) return onSession({ stage: cache.get(accessPath) ? 'onboarding' : 'loading', sync });

    // The security rules deny these until onboarding has written the access document.
    if (!before) for (const key of Object.values(own)) watches.watch({ key, keep: 'always' });
    const audiences = new Set(audiencesOf(access));
    if (audiencesOf(before).some((id) => !audiences.has(id))) {
      sync.watches.expire();
      onAccessRevoked();
    }
    if (before && before.takenDownAt !== access.takenDownAt) onAccessRevoked();
    if (before?.suspension && !access.suspension) sync.queue.sendNow();

    const account = cache.getDoc(own.account);
    const profile = cache.getDoc(own.profile);
    const preferences = cache.getDoc(own.preferences);
    const docs = account && profile && preferences && { access, account, profile, preferences };
    // A deletion's denials can arrive without the change to the access document. A new connection brings it.
    if (wasReady && !docs) sync.remote.reconnect().catch(reportUnexpected);
    wasReady = docs !== undefined;
    onSession(docs ? { stage: 'ready', sync, docs } : { stage: 'loading', sync });
  }

  const followed = new Set<unknown>([accessPath, ...Object.values(own)]);
  cache.onChange((key) => followed.has(key) && update());
  update();
}
