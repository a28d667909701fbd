import { View } from 'react-native';

import { dayEnd } from '@/domain/time';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { useOwnCommitments } from '@/shared/data/OwnCommitmentsProvider';
import { useMember } from '@/shared/session/MemberProvider';

import { useHasHistory } from '../hooks/useHasHistory';
import { agendaOf } from '../services/agenda';
import { DaySummary } from './DaySummary';
import { EmptyDay } from './EmptyDay';
import { RowList } from './RowList';

export function Agenda() {
  const { today, zone } = useMember();
  const { open, outcomesToday, status, retry, ...paging } = useOwnCommitments();
  const hasHistory = useHasHistory();

  if (open.length + outcomesToday.length === 0 && !paging.hasMore) {
    return status === 'ready' ? (
      <EmptyDay hasHistory={hasHistory} />
    ) : (
      <NotReadyView status={status} retry={retry} />
    );
  }

  const { dueToday, upcoming, tally } = agendaOf(open, outcomesToday, dayEnd(today, zone));
  const endsToday = upcoming.length === 0;
  return (
    <View className="gap-3">
      {status === 'ready' ? <DaySummary tally={tally} /> : <NotReadyView status={status} retry={retry} />}
      <RowList commitments={dueToday} shownAtFirst={30} paging={endsToday ? paging : undefined} />
      <RowList
        title="Upcoming"
        commitments={upcoming}
        shownAtFirst={10}
        paging={endsToday ? undefined : paging}
      />
      <RowList title="Today’s outcomes" commitments={outcomesToday} shownAtFirst={10} />
    </View>
  );
}
