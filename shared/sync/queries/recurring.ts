import type { SharedAbsence } from '@/domain/accounts/absence';
import type { Commitment } from '@/domain/commitments/commitment';
import type { Keeper } from '@/domain/recurrence/trackRecord';
import { paths } from '@/domain/store/paths';
import { occurrencesOf } from '@/domain/store/queries';
import { inChunks } from '@/domain/store/query';

import type { ListDescriptor, Viewer } from './descriptor';

/** Stands in for a track record that the server has yet to begin. */
export const occurrencesList = (_: Viewer, keeper: Keeper): ListDescriptor<Commitment> => ({
  key: `occurrences:${keeper.ruleId}:${keeper.ownerId}`,
  queries: [occurrencesOf(keeper.ruleId, keeper.ownerId, keeper.groupId)],
});

/** Only a peer with time away has a document, so most cost no read. */
export const peerAbsencesList = ({ access }: Viewer): ListDescriptor<SharedAbsence> => ({
  key: 'peers:absences',
  queries: inChunks(access.peerIds).map((ids) => ({
    from: paths.absences,
    where: [['id', 'in', ids]],
    limit: ids.length + 1,
  })),
  keep: 'recent',
});
