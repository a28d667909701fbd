import type { Commitment } from '@/domain/commitments/commitment';
import { type Access, type Audience, canSee } from '@/domain/social/access';
import { type Doc, paths } from '@/domain/store/paths';

export type Retention = {
  /**
   * 'always' is for the few entries that the tabs need offline, 'whole' for those of which no part may
   * be missing, and 'recent' for those that may make room for newer ones. Anything else is forgotten
   * when the screen closes. Other people's open commitments must be of that last kind, as they can be
   * deleted or made private while nobody listens.
   */
  keep?: 'whole' | 'always' | 'recent';
  /** The entry is dropped once the member is no longer of this audience. */
  audience?: Audience;
};

/** The last that the server said of one document or list. */
export type Entry<T extends Doc = Doc> = Retention & {
  docs: T[];
  hasMore: boolean;
  /** Of other people's saved posts: the last take-down that was known when they were heard. */
  takenDownAt?: number;
};

/** The keys of the lists that show what the member's actions came to. An open app always listens to these. */
export const OWN_LISTS = { open: 'own/open', outcomes: 'own/outcomes', rules: 'rules' };

export const isCommitment = (doc: Doc): doc is Commitment => 'deadline' in doc && 'ownerId' in doc;

/** Whether it is a saved list or thread of other people's posts. */
export const savesOthersPosts = (key: string, { keep, audience, docs }: Entry, memberId: string) =>
  keep === 'recent' &&
  audience !== undefined &&
  audience.ownerId !== memberId &&
  (key.startsWith(`${paths.commitments.path}/`) || docs.some(isCommitment));

const hasAudience = (doc: Doc): doc is Doc & Audience => 'visibility' in doc;

/** What the member may still see of an entry: the entry itself if that is all of it. */
export function visiblePart(entry: Entry, access: Access | undefined): Entry | undefined {
  if (!access) return entry;
  if (entry.audience && !canSee(access, entry.audience)) return undefined;
  const docs = entry.docs.filter((doc) => !hasAudience(doc) || canSee(access, doc));
  return docs.length === entry.docs.length ? entry : { ...entry, docs };
}

/**
 * Without the rules and open occurrences of groups that the member has left. Not for a new snapshot: on joining,
 * the first occurrences may arrive a moment before the access document does. An invitation's rules, which are
 * not saved, stay.
 */
export function withoutLeftGroups(entry: Entry, access: Access | undefined): Entry {
  const isLeft = (doc: Doc & { groupId?: string | null; state?: string }) =>
    (doc.state === 'open' || ('holderId' in doc && entry.keep)) &&
    doc.groupId &&
    access?.groupIds.includes(doc.groupId) === false;
  return entry.docs.some(isLeft) ? { ...entry, docs: entry.docs.filter((doc) => !isLeft(doc)) } : entry;
}
