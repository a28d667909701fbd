import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import type { StoredFocusSession } from '@/domain/commitments/focus';
import { isUnderWay, minutesFocused } from '@/domain/commitments/focusTimer';
import { ProofPhoto } from '@/features/proof/lazy';
import { Button } from '@/shared/components/ui/Button';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Tag } from '@/shared/components/ui/Tag';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useCommitments } from '@/shared/hooks/useCommitments';
import type { LiveList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { recentLinksList } from '@/shared/sync/queries/focus';
import { formatDay } from '@/shared/utils/format/dates';

import { STATE_LOOKS } from './stateLooks';

/** Its time is up, and the device that ran it has not said how it went. */
const UNREPORTED = { label: 'Not synced', icon: 'cloud-offline-outline', tone: 'quiet' } as const;

function SessionRow({ session, commitment }: { session: StoredFocusSession; commitment?: Commitment }) {
  const { zone } = useMember();
  const { id, state, plannedMinutes, startedAt } = session;
  const started = useClock((now) => formatDay(startedAt, now, zone));
  const unreported = useClock((now) => state === 'running' && !isUnderWay(session, now));
  const cutShort = state === 'interrupted' || state === 'abandoned';
  const proved = commitment?.completion?.focusSessionId === id ? commitment.completion : undefined;
  const photo = session.photo ?? proved?.photo;

  return (
    <View className="row-box">
      <View className="flex-1 gap-1.5">
        <Text variant="strong" numberOfLines={2}>
          {commitment?.title ?? 'Focus session'}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Tag {...(unreported ? UNREPORTED : STATE_LOOKS[state])} />
          <Text variant="caption" tone="quiet">
            {`${cutShort ? `${minutesFocused(session)} of ` : ''}${plannedMinutes} min · ${started}`}
          </Text>
        </View>
      </View>
      {photo && (
        <View className="w-14">
          <ProofPhoto thumbnail photo={photo} label={`Session photo, ${started}`} />
        </View>
      )}
    </View>
  );
}

export function RecentSessions({ list }: { list: LiveList<StoredFocusSession> }) {
  const member = useMember();
  const { docs: sessions, status, retry, hasMore, loadingMore, loadMore } = list;
  const linkedIds = [...new Set(sessions.flatMap(({ commitmentId }) => commitmentId ?? []))];
  const commitments = useCommitments(recentLinksList(member, linkedIds)).docs;
  if (sessions.length === 0 && (status === 'ready' || status === 'offline')) return null;

  return (
    <>
      <SectionHeading title="Recent sessions" />
      {sessions.length === 0 ? (
        <NotReadyView status={status} retry={retry} />
      ) : (
        <RowGroup>
          {sessions.map((session) => (
            <SessionRow
              key={session.id}
              session={session}
              commitment={commitments.find(({ id }) => id === session.commitmentId)}
            />
          ))}
        </RowGroup>
      )}
      {hasMore && (
        <Button variant="quiet" label="Show earlier sessions" busy={loadingMore} onPress={loadMore} />
      )}
    </>
  );
}
