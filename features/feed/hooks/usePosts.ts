import { useMemo, useState } from 'react';

import type { Commitment } from '@/domain/commitment';
import { clock } from '@/shared/clock/clock';
import { useLiveList } from '@/shared/data/useLive';
import { useMember } from '@/shared/session/MemberProvider';

import { reactionsReceivedSince } from '../queries';

/**
 * Outcomes as a feed shows them. Friends' reactions to the member's own come ahead of the tally, whose
 * function may be starting cold.
 */
export function usePosts(outcomes: Commitment[]): Commitment[] {
  const { id, access } = useMember();
  const [since] = useState(clock.now);
  const { docs } = useLiveList(`reactions/since/${since}`, [reactionsReceivedSince(id, since)]);

  return useMemo(
    () =>
      outcomes
        // A block ends the link between peers, but not a shared group.
        .filter(({ ownerId }) => !access.blockedIds.includes(ownerId))
        .map((post) =>
          docs
            // The member's own may have a later change waiting in the queue.
            .filter(({ commitmentId, userId }) => commitmentId === post.id && userId !== id)
            .reduce(
              (held, { userId, emoji }) => ({ ...held, reactions: { ...held.reactions, [userId]: emoji } }),
              post,
            ),
        ),
    [outcomes, access.blockedIds, docs, id],
  );
}
