import { hashKey, QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import type { Access } from '@/domain/social/access';
import type { Documents } from '@/domain/store/changeSet';
import { type Doc, type DocPath, paths } from '@/domain/store/paths';
import type { ScopedStorage } from '@/shared/services/storage';
import { queryKeys } from '@/shared/utils/queryKeys';

import { cachedDocuments } from './cachedDocuments';
import { type Entry, isCommitment, savesOthersPosts, visiblePart, withoutLeftGroups } from './entry';
import { openDiskCache, type SavedEntry } from './openDiskCache';

type CacheOptions = {
  memberId: string;
  storage: ScopedStorage<SavedEntry>;
  now(): number;
  onStorageFault(error: unknown): void;
};

const NOTHING: Entry = { docs: [], hasMore: false };

/** The offered entry, in which whatever is as before is the same object, even if it has moved in the list. */
function keepingUnchanged(before: Entry, offered: Entry): Entry {
  const known = new Map(before.docs.map((doc) => [doc.id, doc]));
  const entry = { ...offered, docs: offered.docs.map((doc) => replaceEqualDeep(known.get(doc.id), doc)) };
  return replaceEqualDeep(before, entry) === before ? before : entry;
}

/** One account's server data. It never holds what the account's access document rules out. */
export async function openCache({ memberId, storage, now, onStorageFault }: CacheOptions) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(queryKeys.entries, { gcTime: Infinity, structuralSharing: false });
  const accessPath = paths.access.doc(memberId);
  const disk = await openDiskCache(storage, now);
  /** In the order of their last change. The query client has them too, and tells the screens. */
  const byKey = new Map<string, Entry>();
  let byPath: Documents | undefined;
  let closed = false;

  const get = <T extends Doc>(key: string) => byKey.get(key) as Entry<T> | undefined;
  const getDoc = <T extends Doc>(path: DocPath<T>) => get<T>(path)?.docs[0];
  const entries = () => [...byKey].map(([key, entry]) => ({ key, entry }));
  const documents = () => (byPath ??= cachedDocuments(byKey));

  function show(key: string, entry: Entry) {
    byKey.delete(key);
    byKey.set(key, entry);
    byPath = undefined;
    queryClient.setQueryData(queryKeys.entry(key), entry);
  }

  /** Forgets an entry that is neither on screen nor meant to be kept. */
  function release(key: string) {
    const query = queryClient.getQueryCache().get(hashKey(queryKeys.entry(key)));
    if (query?.getObserversCount() !== 0 || get(key)?.keep) return;
    queryClient.getQueryCache().remove(query);
    if (byKey.delete(key)) byPath = undefined;
  }

  function store(key: string, offered: Entry) {
    if (closed) return;
    const before = get(key);
    const entry = before ? keepingUnchanged(before, offered) : offered;
    // At launch the server mostly repeats what was cached, which must redraw nothing.
    if (entry === before) return;
    show(key, entry);
    if (entry.keep) disk.save(key, entry).catch(onStorageFault);
    else if (before?.keep) disk.remove(key).catch(onStorageFault);
    if (key === accessPath) dropWhatIsHidden();
  }

  /** A screen that shows the entry is left an empty one. Otherwise its key goes too, as that can name an item. */
  function drop(key: string) {
    store(key, NOTHING);
    release(key);
  }

  function put(key: string, offered: Entry) {
    const access = getDoc<Access>(accessPath);
    const visible = visiblePart(offered, access);
    if (!visible) return drop(key);
    const takenDownAt = savesOthersPosts(key, visible, memberId) && access?.takenDownAt;
    store(key, takenDownAt ? { ...visible, takenDownAt } : visible);
  }

  /** Removes another person's commitment from every list, with its thread. */
  function dropCommitment(id: string) {
    const isCopy = (doc: Doc) => doc.id === id && isCommitment(doc) && doc.ownerId !== memberId;
    for (const { key, entry } of entries()) {
      const isThread = key.startsWith(`${paths.commitments.doc(id)}/`);
      if (isThread && entry.audience?.ownerId !== memberId) drop(key);
      else if (entry.docs.some(isCopy))
        put(key, { ...entry, docs: entry.docs.filter((doc) => !isCopy(doc)) });
    }
  }

  function dropWhatIsHidden() {
    const access = getDoc(accessPath);
    for (const { key, entry } of entries()) {
      const rest = withoutLeftGroups(entry, access);
      if (access && savesOthersPosts(key, entry, memberId) && entry.takenDownAt !== access.takenDownAt) {
        // It may hold what was taken down. One that is on screen has a listener to put it right.
        put(key, { ...rest, keep: undefined });
        release(key);
      } else if (visiblePart(rest, access) !== entry) put(key, rest);
    }
  }

  for (const [key, { entry }] of disk.restored) show(key, entry);
  // The app may have been killed between saving the access document and the rest.
  dropWhatIsHidden();
  // A screen can stop listening for an entry before it stops showing it.
  queryClient.getQueryCache().subscribe(({ type, query: { queryKey } }) => {
    if (type === 'observerRemoved' && queryKey[0] === queryKeys.entries[0]) release(queryKey[1]);
  });

  return {
    queryClient,
    get,
    getDoc,
    entries,
    put,
    release,
    dropCommitment,
    documents: { get: (path) => documents().get(path), list: (spec) => documents().list(spec) } as Documents,
    onChange: (listener: (key: unknown) => void) =>
      queryClient
        .getQueryCache()
        .subscribe(({ type, query }) => type === 'updated' && listener(query.queryKey[1])),
    close() {
      closed = true;
      byKey.clear();
      byPath = undefined;
      queryClient.clear();
    },
  };
}

export type Cache = Awaited<ReturnType<typeof openCache>>;
