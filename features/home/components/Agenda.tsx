import { useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useOwnStreak } from '@/features/streak';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Icon } from '@/shared/components/ui/Icon';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { ProgressBar } from '@/shared/components/ui/ProgressBar';
import { SkeletonRows } from '@/shared/components/ui/SkeletonRows';
import { Text } from '@/shared/components/ui/Text';
import { useList } from '@/shared/hooks/useList';
import { useAccount, useMember } from '@/shared/hooks/useMember';
import { useOwnCommitments } from '@/shared/hooks/useOwnCommitments';
import { useHeldCompletions } from '@/shared/hooks/useQueue';
import { useRules } from '@/shared/hooks/useRules';
import { lastOutcomeList } from '@/shared/sync/queries/own';
import { TINT_CLASS } from '@/shared/theme/tones';

import { agendaOf, type DayProgress } from '../services/agenda';
import { restingWords } from '../services/restingWords';
import { InviteLine, Starters } from './FirstSteps';
import { RowList } from './RowList';

/** Whether the member has any commitment or routine, past ones included. Undefined while that is being found out. */
function useHasHistory(): boolean | undefined {
  const hadStreak = useAccount().streak.best > 0;
  const count = useOwnCommitments().all.length + useRules().docs.length;
  const { docs, status } = useList(lastOutcomeList(useMember()), { paused: hadStreak });
  if (hadStreak || count > 0 || docs.length > 0) return true;
  return status === 'loading' ? undefined : false;
}

/** How far the day has come, or a word on it once nothing is left open. */
function DaySummary({ tally }: { tally: DayProgress }) {
  const { open, done, failed } = tally;
  const { todayCounted } = useOwnStreak();
  const total = open + done + failed;
  if (open > 0) {
    return (
      <View className="mb-1 flex-row items-center gap-3">
        <ProgressBar tone="done" value={done / total} label="Today’s progress" className="flex-1" />
        <Text variant="label" tone="quiet">{`${done} of ${total} kept`}</Text>
      </View>
    );
  }

  const { icon, tone, title, message } = restingWords(tally, todayCounted);
  return (
    <View className={`flex-row items-center gap-3 rounded-card p-4 ${TINT_CLASS[tone]}`}>
      <View className="h-11 w-11 items-center justify-center rounded-full bg-card">
        <Icon name={icon} size={24} tone={tone} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption">{message}</Text>
      </View>
    </View>
  );
}

function EmptyDay({ hasHistory }: { hasHistory: boolean | undefined }) {
  const { todayCounted } = useOwnStreak();
  if (hasHistory === undefined) return <SkeletonRows />;
  return (
    <View className="grow justify-center">
      {hasHistory ? (
        <EmptyView {...restingWords({ done: 0, failed: 0 }, todayCounted)} />
      ) : (
        <EmptyView
          icon="flag-outline"
          title="No commitments yet — set your first one."
          message="Say what you’ll do and by when. Keep it, and your streak begins."
        />
      )}
      {hasHistory ? <InviteLine /> : <Starters />}
    </View>
  );
}

/** In points, at the least: a row with its gap, and Home's header, buttons and tabs. */
const HEIGHTS = { row: 60, frame: 250 };

/** How many rows to draw. Those below the screen's edge wait until the rest have been painted. */
function useRoom() {
  const { height } = useWindowDimensions();
  return useDeferredValue(Infinity, Math.ceil((height - HEIGHTS.frame) / HEIGHTS.row));
}

export function Agenda() {
  const room = useRoom();
  const { today, zone } = useMember();
  const { open, outcomesToday, status, retry, ...paging } = useOwnCommitments();
  const hasHistory = useHasHistory();
  const justTicked = useHeldCompletions().map(({ payload }) => payload.commitment.id);

  if (open.length + outcomesToday.length === 0 && !paging.hasMore) {
    return status === 'ready' ? (
      <EmptyDay hasHistory={hasHistory} />
    ) : (
      <NotReadyView status={status} retry={retry} />
    );
  }

  const { dueToday, upcoming, outcomes, tally } = agendaOf(open, outcomesToday, { today, zone }, justTicked);
  const endsToday = upcoming.length === 0;
  return (
    <View className="gap-1.5">
      {status === 'ready' ? <DaySummary tally={tally} /> : <NotReadyView status={status} retry={retry} />}
      <RowList commitments={dueToday} shownAtFirst={30} room={room} paging={endsToday ? paging : undefined} />
      <RowList
        title="Upcoming"
        commitments={upcoming}
        shownAtFirst={10}
        room={room - dueToday.length}
        paging={endsToday ? undefined : paging}
      />
      <RowList
        title="Today’s outcomes"
        commitments={outcomes}
        shownAtFirst={10}
        room={room - dueToday.length - upcoming.length}
      />
      <InviteLine />
    </View>
  );
}
