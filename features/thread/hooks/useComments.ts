import { useMemo } from 'react';

import { payloadsOf } from '@/domain/actions/payloadsOf';
import { commentCountFor, type Commitment } from '@/domain/commitments/commitment';
import { withoutBlocked } from '@/domain/social/access';
import type { Comment } from '@/domain/social/thread';
import { useIsFlinging } from '@/shared/components/ui/fling';
import { useList, useSameData } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useOverlaid, useWaitingActions } from '@/shared/hooks/useQueue';
import { commentsList, latestCommentsList } from '@/shared/sync/queries/posts';

export type ShownComment = Comment & { waiting: boolean };

/** The latest comments, oldest first. `loadMore` reaches further back. */
export function useComments(commitment: Commitment, onServer: boolean) {
  const waiting = useWaitingActions();
  const descriptor = useSameData(commentsList(useMember(), commitment));
  // The security rules deny a thread until the server has its commitment.
  const { docs, allDocs, status, ...paging } = useList(descriptor, { paused: !onServer });

  const known = useOverlaid(docs, descriptor.queries[0]!);
  const comments = useMemo((): ShownComment[] => {
    const waitingIds = payloadsOf(waiting, 'comment').map(({ commentId }) => commentId);
    return [...known]
      .sort((a, b) => a.createdAt - b.createdAt)
      .map((comment) => ({ ...comment, waiting: waitingIds.includes(comment.id) }));
  }, [known, waiting]);
  const hasThemAll = known.length + allDocs.length - docs.length >= commitment.commentCount;

  return { ...paging, comments, status: hasThemAll ? ('ready' as const) : status };
}

/** What a card says of a thread: how many comments would open, and the last of them. Either may be unknown as yet. */
export function useLatestComment(commitment: Commitment) {
  const member = useMember();
  const descriptor = useSameData(latestCommentsList(member, commitment));
  const count = commentCountFor(member.access, commitment);
  // A post that is flung past costs no read.
  const flinging = useIsFlinging();
  const { docs, status } = useList(descriptor, { paused: count === 0 || flinging });
  const known = withoutBlocked(
    member.access,
    useOverlaid(docs, descriptor.queries[0]!),
    ({ userId }) => userId,
  );

  return {
    count: count ?? (status === 'ready' ? known.length : undefined),
    latest: [...known].sort((a, b) => a.createdAt - b.createdAt).at(-1),
  };
}
