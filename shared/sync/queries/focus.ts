import type { Commitment } from '@/domain/commitments/commitment';
import type { StoredFocusSession } from '@/domain/commitments/focus';
import { paths } from '@/domain/store/paths';
import { proofSessionsBefore } from '@/domain/store/queries';
import { chunksOf, type QuerySpec } from '@/domain/store/query';

import type { ListDescriptor, Viewer } from './descriptor';

export const recentSessionsList = ({ id }: Viewer): ListDescriptor<StoredFocusSession> => ({
  key: 'focus/recent',
  queries: [
    { from: paths.focusSessions, where: [['ownerId', '==', id]], orderBy: ['startedAt', 'desc'], limit: 10 },
  ],
  keep: 'always',
});

/** The longest finished sessions for one commitment. */
export const proofCandidatesList = (
  { id }: Viewer,
  commitmentId: string,
): ListDescriptor<StoredFocusSession> => ({
  key: `focus/proof/${commitmentId}`,
  queries: [
    {
      from: paths.focusSessions,
      where: [
        ['ownerId', '==', id],
        ['commitmentId', '==', commitmentId],
        ['state', '==', 'finished'],
      ],
      orderBy: ['plannedMinutes', 'desc'],
      limit: 3,
    },
  ],
});

export const spentSessionsList = ({ id }: Viewer, before: number): ListDescriptor<StoredFocusSession> => ({
  key: `focus/spent/${before}`,
  queries: before > 0 ? [proofSessionsBefore(id, before, 10)] : [],
});

// A query that reached its limit would pass for the first page of a longer list.
const ownWithIds = (memberId: string, ids: string[]) =>
  chunksOf(ids, 20).map((chunk): QuerySpec<Commitment> => ({
    from: paths.commitments,
    where: [
      ['ownerId', '==', memberId],
      ['id', 'in', chunk],
    ],
    limit: 30,
  }));

export const linkedCommitmentList = (
  { id }: Viewer,
  commitmentId: string | null,
): ListDescriptor<Commitment> => ({
  key: `focus/link/${commitmentId}`,
  queries: ownWithIds(id, commitmentId ? [commitmentId] : []),
});

/** The commitments of the recent sessions. There is one such list, so its key holds no ids. */
export const recentLinksList = ({ id }: Viewer, commitmentIds: string[]): ListDescriptor<Commitment> => ({
  key: 'focus/links',
  queries: ownWithIds(id, commitmentIds),
  keep: 'recent',
});
