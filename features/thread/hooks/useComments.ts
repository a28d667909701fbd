import { useMemo } from 'react';

import { payloadsOf } from '@/domain/actions';
import type { Commitment } from '@/domain/commitment';
import type { Comment } from '@/domain/thread';
import { useEnqueue, useOverlaid, useWaitingActions } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import { latestComments } from '../queries';
import { useThreadList } from './useThreadList';

export type ShownComment = Comment & { waiting: boolean };

/** The latest comments, oldest first. `loadMore` reaches further back. */
export function useComments(commitment: Commitment, onServer: boolean) {
  const { id: commitmentId, state, commentCount } = commitment;
  const { access } = useMember();
  const enqueue = useEnqueue();
  const waiting = useWaitingActions();
  const spec = useMemo(() => latestComments(commitmentId), [commitmentId]);
  const { docs, status, ...paging } = useThreadList(spec, onServer, {
    audience: commitment,
    // An open commitment can be deleted or made private while nobody listens.
    keep: state === 'open' ? undefined : 'recent',
  });

  const known = useOverlaid(docs, spec);
  const comments = useMemo((): ShownComment[] => {
    const waitingIds = payloadsOf(waiting, 'comment').map(({ commentId }) => commentId);
    return known
      .filter((comment) => !access.blockedIds.includes(comment.userId))
      .sort((a, b) => a.createdAt - b.createdAt)
      .map((comment) => ({ ...comment, waiting: waitingIds.includes(comment.id) }));
  }, [known, waiting, access.blockedIds]);
  const count = Math.max(commentCount, known.length);

  return {
    ...paging,
    comments,
    status: count === known.length ? ('ready' as const) : status,
    add: (commentId: string, body: string) =>
      enqueue({ kind: 'comment', payload: { post: commitment, commentId, body } }),
    remove: (commentId: string) => enqueue({ kind: 'uncomment', payload: { post: commitment, commentId } }),
  };
}
