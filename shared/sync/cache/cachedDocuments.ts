import type { RecurringRule } from '@/domain/recurrence/rule';
import type { Comment } from '@/domain/social/thread';
import { type Documents, withChanges } from '@/domain/store/changeSet';
import { type Doc, type DocPath, paths } from '@/domain/store/paths';
import { selectLocally } from '@/domain/store/query';

import { type Entry, isCommitment } from './entry';

/** A list is saved without its collection, so the documents that actions read are known by a field of their own. */
function collectionOf(doc: Doc) {
  if (isCommitment(doc)) return paths.commitments;
  if ('plannedMinutes' in doc) return paths.focusSessions;
  if ('versions' in doc) return paths.recurring(doc as RecurringRule);
  return 'body' in doc && 'userId' in doc ? paths.comments((doc as Comment).commitmentId) : undefined;
}

/** The cache by path. The entries come oldest first, and of two copies of a document the later stands. */
export function cachedDocuments(entries: Iterable<[key: string, entry: Entry]>): Documents {
  const byPath = new Map<string, Doc | null>();
  for (const [key, { docs }] of entries) {
    // A single document is saved under its path. A list's key is the path of no document.
    if (docs.length <= 1) byPath.set(key, docs[0] ?? null);
    for (const doc of docs) {
      const collection = collectionOf(doc);
      if (collection) byPath.set(collection.doc(doc.id), doc);
    }
  }
  return {
    get: <T>(path: DocPath<T>) => (byPath.get(path) ?? undefined) as T | undefined,
    list: (spec) => selectLocally(withChanges([], byPath, spec), [spec]).slice(0, spec.limit),
  };
}
