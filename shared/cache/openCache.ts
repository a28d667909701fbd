import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import type { Access } from '@/domain/access';
import { type Doc, type DocPath, paths } from '@/domain/paths';
import type { Shelf } from '@/shared/device/shelf';

import { type Entry, visiblePart, withoutLeftGroups } from './entry';
import { openDiskCache, type SavedEntry } from './openDiskCache';

type CacheOptions = {
  memberId: string;
  shelf: Shelf<SavedEntry>;
  now(): number;
  onStorageFault(error: unknown): void;
};

export const entryKey = (key: string) => ['entry', key];

const NOTHING: Entry = { docs: [], hasMore: false };

/** One account's server data. It never holds what the account's access document rules out. */
export async function openCache({ memberId, shelf, now, onStorageFault }: CacheOptions) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(['entry'], { gcTime: Infinity });
  const accessPath = paths.access.doc(memberId);
  const disk = await openDiskCache(shelf, now);
  let closed = false;

  const get = <T extends Doc>(key: string) => queryClient.getQueryData<Entry<T>>(entryKey(key));
  const getDoc = <T extends Doc>(path: DocPath<T>) => get<T>(path)?.docs[0];
  const entries = () =>
    queryClient
      .getQueriesData<Entry>({ queryKey: ['entry'] })
      .flatMap(([[, key], entry]) => (entry ? [{ key: key as string, entry }] : []));

  function put(key: string, offered: Entry) {
    if (closed) return;
    const held = get(key);
    const entry = replaceEqualDeep(held, visiblePart(offered, getDoc<Access>(accessPath)) ?? NOTHING);
    // At launch the server mostly repeats what was cached, which must redraw nothing.
    if (entry === held) return;
    queryClient.setQueryData(entryKey(key), entry);
    if (entry.keep) disk.save(key, entry).catch(onStorageFault);
    else if (held?.keep) disk.remove(key).catch(onStorageFault);
    if (key === accessPath) dropWhatIsHidden();
  }

  function dropWhatIsHidden() {
    const access = getDoc(accessPath);
    for (const { key, entry } of entries()) {
      const rest = withoutLeftGroups(entry, access);
      if (visiblePart(rest, access) !== entry) put(key, rest);
    }
  }

  for (const [key, { entry }] of disk.restored) queryClient.setQueryData(entryKey(key), entry);
  // The app may have been killed between saving the access document and the rest.
  dropWhatIsHidden();

  return {
    queryClient,
    get,
    getDoc,
    entries,
    put,
    /** Nobody is listening for this entry any more. */
    release(key: string) {
      const query = queryClient.getQueryCache().find({ queryKey: entryKey(key) });
      if (query?.getObserversCount() === 0 && !get(key)?.keep) queryClient.getQueryCache().remove(query);
    },
    onChange: (listener: (key: unknown) => void) =>
      queryClient
        .getQueryCache()
        .subscribe(({ type, query }) => type === 'updated' && listener(query.queryKey[1])),
    close() {
      closed = true;
      queryClient.clear();
    },
  };
}

export type Cache = Awaited<ReturnType<typeof openCache>>;
