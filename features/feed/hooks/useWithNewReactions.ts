import { useMemo, useState } from 'react';

import type { Commitment } from '@/domain/commitment';
import { clock } from '@/shared/clock/clock';
import { useLiveList } from '@/shared/data/useLive';
import { useMember } from '@/shared/session/MemberProvider';

import { reactionsReceivedSince } from '../queries';

/** Shows friends' reactions to the member's own posts ahead of the tally, whose function may be starting cold. */
export function useWithNewReactions(posts: Commitment[]): Commitment[] {
  const { id } = useMember();
  const [since] = useState(clock.now);
  const { docs } = useLiveList(`reactions/since/${since}`, [reactionsReceivedSince(id, since)]);

  return useMemo(
    () =>
      posts.map((post) =>
        docs
          // The member's own may have a later change waiting in the queue.
          .filter(({ commitmentId, userId }) => commitmentId === post.id && userId !== id)
          .reduce(
            (held, { userId, emoji }) => ({ ...held, reactions: { ...held.reactions, [userId]: emoji } }),
            post,
          ),
      ),
    [posts, docs, id],
  );
}
