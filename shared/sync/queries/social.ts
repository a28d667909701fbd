import { MAX_PENDING_REQUESTS, MAX_UNREAD_COUNTED } from '@/domain/input/limits';
import { ACTIVITY_KINDS, ANSWERABLE_KINDS, type Notice } from '@/domain/social/notices';
import type { PeerLink } from '@/domain/social/people';
import { paths } from '@/domain/store/paths';
import type { QuerySpec } from '@/domain/store/query';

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

type Reader = Pick<Viewer, 'id' | 'access' | 'preferences'>;

const unread = ({ id, preferences }: Reader, kinds: string[], limit: number): QuerySpec<Notice> => ({
  from: paths.inbox(id),
  where: [
    ['kind', 'in', kinds],
    ['createdAt', '>', preferences.activitySeenAt],
  ],
  orderBy: ['createdAt', 'desc'],
  limit,
});

/** The newest few, as the bell counts the rest. A count could not leave out blocked people. */
export const unreadList = (reader: Reader): ListDescriptor<Notice> => ({
  key: 'activity/unread',
  queries: [unread(reader, ACTIVITY_KINDS, reader.access.blockedIds.length > 0 ? MAX_UNREAD_COUNTED : 3)],
  keep: 'always',
  hideBlocked: 'actorId',
});

export const unreadRequestsList = (reader: Reader): ListDescriptor<Notice> => ({
  key: 'activity/unread/requests',
  queries: [unread(reader, ANSWERABLE_KINDS, MAX_UNREAD_COUNTED)],
});
