import type { Access } from '@/domain/access';
import { paths } from '@/domain/paths';
import type { Sync } from '@/shared/sync/openSync';

import type { Session } from './sessionStore';

type Followers = {
  onSession(session: Session): void;
  /** A peer or a group is gone. */
  onSightLost(): void;
  onDeleted(): void;
};

const sightOf = (access: Access | undefined) => (access ? [...access.peerIds, ...access.groupIds] : []);

/** Works out the session's stage from the member's own documents, cached ones first. */
export function followMember(sync: Sync, { onSession, onSightLost, onDeleted }: Followers) {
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

    // The rules deny these until onboarding has written the access document.
    if (!before) for (const key of Object.values(own)) watches.watch({ key, keep: 'always' });
    const sight = new Set(sightOf(access));
    if (sightOf(before).some((id) => !sight.has(id))) {
      sync.expireListeners();
      onSightLost();
    }

    const account = cache.getDoc(own.account);
    const profile = cache.getDoc(own.profile);
    const preferences = cache.getDoc(own.preferences);
    const docs = account && profile && preferences && { access, account, profile, preferences };
    // A deletion's denials can arrive without the change to the access document. A new connection brings it.
    if (wasReady && !docs) sync.remote.reconnect().catch(() => undefined);
    wasReady = docs !== undefined;
    onSession(docs ? { stage: 'ready', sync, docs } : { stage: 'loading', sync });
  }

  const followed = new Set<unknown>([accessPath, ...Object.values(own)]);
  cache.onChange((key) => followed.has(key) && update());
  update();
}
