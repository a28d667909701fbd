import type { Commitment } from '../commitments/commitment';
import type { ChangeSet, Documents } from '../store/changeSet';
import { paths } from '../store/paths';

function othersWhoSee(docs: ChangeSet, { ownerId, visibility, groupId }: Commitment) {
  if (groupId !== null) return docs.get(paths.groups.doc(groupId))?.memberIds ?? [];
  return visibility === 'peers' ? (docs.get(paths.access.doc(ownerId))?.peerIds ?? []) : [];
}

/** Has the devices that may have saved a post or its photo clear their copies. */
export function announceTakeDown(docs: ChangeSet, post: Commitment, now: number) {
  for (const id of [post.ownerId, ...othersWhoSee(docs, post)]) {
    docs.update(paths.access.doc(id), { takenDownAt: now });
  }
}

/** Finds the shared outcomes that these changes have made private or withdrawn. Open ones are never saved. */
export function announceHiddenPosts(docs: ChangeSet, committed: Documents, now: number) {
  for (const changed of [...docs.changes.keys()]) {
    const path = paths.commitments.doc(changed.slice(changed.lastIndexOf('/') + 1));
    const post = path === changed && committed.get(path);
    if (!post || post.state === 'open' || post.visibility === 'private') continue;
    if (docs.get(path)?.visibility !== post.visibility) announceTakeDown(docs, post, now);
  }
}
