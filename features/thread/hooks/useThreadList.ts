import type { Doc } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';
import type { Retention } from '@/shared/cache/entry';
import { type LiveList, useEntry, useLiveList } from '@/shared/data/useLive';
import { useOnline } from '@/shared/device/connection';

/**
 * A list beneath a commitment. The rules deny it until the server has the commitment, so until that is
 * known, which offline is never, it is whatever this device has saved.
 */
export function useThreadList<T extends Doc>(
  spec: QuerySpec<T>,
  onServer: boolean,
  retention: Retention,
): LiveList<T> {
  const key = spec.from.path;
  const saved = useEntry<T>(key);
  const live = useLiveList(
    onServer ? key : 'thread/unheard',
    onServer ? [spec] : [],
    onServer ? retention : {},
  );
  const online = useOnline();
  if (onServer) return live;
  return {
    ...live,
    docs: saved?.docs ?? live.docs,
    status: saved ? 'ready' : online ? 'loading' : 'offline',
  };
}
