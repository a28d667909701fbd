import { MAX_PENDING_REQUESTS } from '@/domain/input/limits';
import { ACTIVITY_KINDS, type Notice } from '@/domain/social/notices';
import type { PeerLink } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';

import type { ListDescriptor, Viewer } from './descriptor';

/** Unanswered requests, in both directions. */
export const peerRequestsList = ({ id }: Viewer): ListDescriptor<PeerLink> => ({
  key: 'peers/pending',
  queries: [
    {
      from: paths.peerLinks,
      where: [
        ['memberIds', 'array-contains', id],
        ['status', '==', 'pending'],
      ],
      limit: 2 * MAX_PENDING_REQUESTS,
    },
  ],
  keep: 'always',
});

export const activityList = ({ id }: Viewer): ListDescriptor<Notice> => ({
  key: 'activity',
  queries: [{ from: paths.inbox(id), orderBy: ['createdAt', 'desc'], limit: 25 }],
  keep: 'always',
  hideBlocked: 'actorId',
});

/** As many as the bell can count. */
export const unreadList = ({
  id,
  preferences,
}: Pick<Viewer, 'id' | 'preferences'>): ListDescriptor<Notice> => ({
  key: 'activity/unread',
  queries: [
    {
      from: paths.inbox(id),
      where: [
        ['kind', 'in', ACTIVITY_KINDS],
        ['createdAt', '>', preferences.activitySeenAt],
      ],
      orderBy: ['createdAt', 'desc'],
      limit: 10,
    },
  ],
  keep: 'always',
  hideBlocked: 'actorId',
});
