import { QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import type { Access } from '@/domain/access';
import type { Documents } from '@/domain/draft';
import { type Doc, type DocPath, paths } from '@/domain/paths';
import type { Shelf } from '@/shared/device/shelf';

import { cachedDocuments } from './cachedDocuments';
import { type Entry, isCommitment, visiblePart, withoutLeftGroups } from './entry';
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
  /** In the order of their last change. The query client has them too, and tells the screens. */
  const held = new Map<string, Entry>();
  let byPath: Documents | undefined;
  let closed = false;

  const get = <T extends Doc>(key: string) => held.get(key) as Entry<T> | undefined;
  const getDoc = <T extends Doc>(path: DocPath<T>) => get<T>(path)?.docs[0];
  const entries = () => [...held].map(([key, entry]) => ({ key, entry }));
  const documents = () => (byPath ??= cachedDocuments(held));

  function show(key: string, entry: Entry) {
    held.delete(key);
    held.set(key, entry);
    byPath = undefined;
    queryClient.setQueryData(entryKey(key), entry);
  }

  /** Forgets an entry that is neither on screen nor meant to be kept. */
  function release(key: string) {
    const query = queryClient.getQueryCache().find({ queryKey: entryKey(key) });
    if (query?.getObserversCount() !== 0 || get(key)?.keep) return;
    queryClient.getQueryCache().remove(query);
    held.delete(key);
    byPath = undefined;
  }

  function store(key: string, offered: Entry) {
    if (closed) return;
    const before = get(key);
    const entry = replaceEqualDeep(before, offered);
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
    const visible = visiblePart(offered, getDoc<Access>(accessPath));
    if (visible) store(key, visible);
    else drop(key);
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
      if (visiblePart(rest, access) !== entry) put(key, rest);
    }
  }

  for (const [key, { entry }] of disk.restored) show(key, entry);
  // The app may have been killed between saving the access document and the rest.
  dropWhatIsHidden();
  // A screen can stop listening for an entry before it stops showing it.
  queryClient
    .getQueryCache()
    .subscribe(
      ({ type, query }) =>
        type === 'observerRemoved' && held.has(query.queryKey[1]) && release(query.queryKey[1]),
    );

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
      held.clear();
      byPath = undefined;
      queryClient.clear();
    },
  };
}

export type Cache = Awaited<ReturnType<typeof openCache>>;
