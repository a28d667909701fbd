import { isAwayAt } from '@/domain/accounts/absence';
import { paths } from '@/domain/store/paths';
import { peerAbsencesList } from '@/shared/sync/queries/recurring';
import { nameDay } from '@/shared/utils/format/dates';

import { useClock } from './useClock';
import { useDocument, useList } from './useList';
import { useMember } from './useMember';

/** "Away until Fri 15 Jan" while a peer or group mate is away: from the given group, or else from anything. */
export function useAbsence(personId: string, groupId?: string) {
  const member = useMember();
  const isPeer = member.access.peerIds.includes(personId);
  const { docs } = useList(peerAbsencesList(member), { paused: !isPeer });
  const { doc } = useDocument(paths.absences.doc(personId), undefined, {
    paused: isPeer || personId === member.id,
  });
  const absence = isPeer ? docs.find(({ id }) => id === personId) : doc;
  const isAway = useClock((now) => isAwayAt(absence, now));

  if (!absence || !isAway || (groupId && absence.groupIds?.includes(groupId) === false)) return undefined;
  return absence.until === member.today ? 'Away today' : `Away until ${nameDay(absence.until, member.today)}`;
}
