import { router } from 'expo-router';
import { View } from 'react-native';

import { totalsOver } from '@/domain/accounts/insights';
import { keptPercent } from '@/domain/groups/leaderboard';
import { CommitmentRow } from '@/features/commitments';
import { AwayRow } from '@/features/recurring/lazy';
import { useOwnStreak } from '@/features/streak';
import { Callout } from '@/shared/components/ui/Callout';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { IconButton } from '@/shared/components/ui/IconButton';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { StatPill } from '@/shared/components/ui/StatPill';
import { useCommitments } from '@/shared/hooks/useCommitments';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';
import { historyList } from '@/shared/sync/queries/own';

import { useLedger } from '../hooks/useLedger';
import { AvatarButton } from './AvatarButton';
import { ProfileHero } from './ProfileHero';
import { RenameButton } from './RenameButton';

function Overview() {
  const { profile } = useMember();
  const { current } = useOwnStreak();
  const { days, status } = useLedger();
  const totals = status === 'ready' ? totalsOver(days) : null;
  const percent = totals && keptPercent(totals.done, totals.failed);

  return (
    <View className="gap-3">
      <ProfileHero person={profile} avatarAction={<AvatarButton />} nameAction={<RenameButton />}>
        <StatPill icon="flame" value={current} label="day streak" />
        <StatPill tone="done" value={totals?.done ?? '—'} label="done" />
        <StatPill tone="calm" value={percent === null ? '—' : `${percent}%`} label="kept" />
      </ProfileHero>
      <RowGroup>
        <Row icon="repeat-outline" title="Routines" onPress={() => router.navigate('/routines')} />
        <AwayRow />
        <Row
          icon="bar-chart-outline"
          tone="calm"
          title="Insights"
          onPress={() => router.navigate('/insights')}
        />
      </RowGroup>
      <SectionHeading title="History" />
    </View>
  );
}

const NO_HISTORY = (
  <EmptyView
    icon="time-outline"
    title="No outcomes yet"
    message="Each commitment that you keep or miss is listed here."
  />
);

const REST_IS_ONLINE = (
  <Callout
    tone="quiet"
    icon="cloud-offline-outline"
    message="Reconnect to see earlier outcomes."
    className="mt-3"
  />
);

export function OwnProfileScreen() {
  const online = useOnline();
  const history = useCommitments(historyList(useMember()));
  const ready = history.status === 'ready';

  return (
    <Page
      title="Profile"
      scroll={false}
      actions={
        <IconButton
          variant="card"
          icon="settings-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      }
    >
      <PageList
        data={history.docs}
        keyExtractor={(commitment) => commitment.id}
        renderItem={({ item }) => <CommitmentRow commitment={item} />}
        ListHeaderComponent={Overview}
        ListEmptyComponent={ready ? NO_HISTORY : null}
        ListFooterComponent={
          <>
            {!ready && <NotReadyView {...history} />}
            {history.hasMore && !online && REST_IS_ONLINE}
          </>
        }
        loadingMore={history.loadingMore}
        onEndReached={history.loadMore}
      />
    </Page>
  );
}
