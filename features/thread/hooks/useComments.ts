import { useMemo } from 'react';

import { payloadsOf } from '@/domain/actions';
import type { Commitment } from '@/domain/commitment';
import { overlayComments } from '@/domain/overlay';
import type { Comment } from '@/domain/thread';
import { clock } from '@/shared/clock/clock';
import { useEnqueue, usePendingActions, useWaitingActions } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import { latestComments } from '../queries';
import { useThreadList } from './useThreadList';

export type ShownComment = Comment & { waiting: boolean };

/** The latest comments, oldest first. `loadMore` reaches further back. */
export function useComments(commitment: Commitment, onServer: boolean) {
  const { id: commitmentId, state, commentCount } = commitment;
  const { id: userId, access } = useMember();
  const enqueue = useEnqueue();
  const actions = usePendingActions();
  const waiting = useWaitingActions();
  const { docs, status, ...paging } = useThreadList(latestComments(commitmentId), onServer, {
    audience: commitment,
    // An open commitment can be deleted or made private while nobody listens.
    keep: state === 'open' ? undefined : 'recent',
  });

  const known = useMemo(() => overlayComments(docs, actions, commitmentId), [docs, actions, commitmentId]);
  const comments = useMemo((): ShownComment[] => {
    const waitingIds = payloadsOf(waiting, 'comment').map(({ comment }) => comment.id);
    return known
      .filter((comment) => !access.blockedIds.includes(comment.userId))
      .map((comment) => ({ ...comment, waiting: waitingIds.includes(comment.id) }));
  }, [known, waiting, access.blockedIds]);
  const count = Math.max(commentCount, known.length);

  return {
    ...paging,
    comments,
    status: count === known.length ? ('ready' as const) : status,
    add: (id: string, body: string) =>
      enqueue({
        kind: 'comment',
        payload: {
          commitmentId,
          comment: { id, commitmentId, userId, body, createdAt: clock.now() },
          countAfter: count + 1,
        },
      }),
    remove: (commentId: string) =>
      enqueue({ kind: 'uncomment', payload: { commitmentId, commentId, countAfter: count - 1 } }),
  };
}
