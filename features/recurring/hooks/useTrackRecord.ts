import {
  emptyTrackRecord,
  type Keeper,
  trackRecordId,
  withOutcomesOf,
} from '@/domain/recurrence/trackRecord';
import { paths } from '@/domain/store/paths';
import { useDocument, useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { useOwnCommitments } from '@/shared/hooks/useOwnCommitments';
import { occurrencesList } from '@/shared/sync/queries/recurring';

/** Someone's record with a rule. The member's own includes what the server has yet to hear of. */
export function useTrackRecord(keeper: Keeper) {
  const stored = useDocument(paths.trackRecords.doc(trackRecordId(keeper)), { keep: 'recent' });
  const isUnbegun = stored.status === 'ready' && !stored.doc;
  const occurrences = useList(occurrencesList(useMember(), keeper), { paused: !isUnbegun });
  const latest = useOwnCommitments().all.filter(
    ({ recurringId, ownerId }) => recurringId === keeper.ruleId && ownerId === keeper.ownerId,
  );

  const { status, retry } = isUnbegun ? occurrences : stored;
  const known = stored.doc ?? withOutcomesOf(emptyTrackRecord(keeper), occurrences.docs);
  return { record: withOutcomesOf(known, latest), status, retry };
}
