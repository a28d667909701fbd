import { randomUUID } from 'node:crypto';

import { paths } from '@/domain/store/paths';
import { clock } from '@/shared/services/clock/clock';
import type { MemberDocs } from '@/shared/session/sessionStore';
import { openSync, type Sync } from '@/shared/sync/openSync';

import { memoryStorage } from './memoryStorage';

const silence = () => new Promise<never>(() => undefined);

export function cacheMember(
  { cache, memberId: id }: Sync,
  { access, account, profile, preferences }: MemberDocs,
) {
  const docs = [
    [paths.access, access],
    [paths.accounts, account],
    [paths.profiles, profile],
    [paths.settings, preferences],
  ] as const;
  for (const [{ doc }, data] of docs) cache.put(doc(id), { docs: [{ ...data, id }], hasMore: false });
}

/** A member's real cache and queue, on a device that hears nothing from the server. */
export async function openSilentSync(docs: MemberDocs) {
  const sync = await openSync({
    memberId: docs.access.id,
    storage: memoryStorage(),
    remote: {
      listen: () => () => undefined,
      read: silence,
      count: silence,
      reconnect: silence,
      command: silence,
    },
    clock,
    newId: randomUUID,
    uploadPhoto: silence,
    releasePhoto() {},
    onStorageFault() {},
    onError(error) {
      throw error;
    },
  });
  cacheMember(sync, docs);
  return sync;
}
