import type { Commitment } from '@/domain/commitment';
import type { StoredFocusSession } from '@/domain/focus';
import { paths } from '@/domain/paths';
import type { QuerySpec } from '@/domain/query';

export const recentSessions = (memberId: string): QuerySpec<StoredFocusSession> => ({
  from: paths.focusSessions,
  where: [['ownerId', '==', memberId]],
  orderBy: ['startedAt', 'desc'],
  limit: 10,
});

export const longestFinishedSessions = (
  memberId: string,
  commitmentId: string,
): QuerySpec<StoredFocusSession> => ({
  from: paths.focusSessions,
  where: [
    ['ownerId', '==', memberId],
    ['commitmentId', '==', commitmentId],
    ['state', '==', 'finished'],
  ],
  orderBy: ['plannedMinutes', 'desc'],
  limit: 3,
});

export const linkedCommitments = (memberId: string, ids: string[]): QuerySpec<Commitment> => ({
  from: paths.commitments,
  where: [
    ['ownerId', '==', memberId],
    ['id', 'in', ids],
  ],
  limit: 30,
});
