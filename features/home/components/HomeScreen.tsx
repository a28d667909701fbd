import { useMemo } from 'react';
import { View } from 'react-native';

import { dayEnd, weekdayOf } from '@/domain/time';
import { CommitmentRow } from '@/features/commitments/components/CommitmentRow';
import { StreakAtStakeNotice } from '@/features/streak/components/StreakAtStakeNotice';
import { ZoneSwitchOffer } from '@/features/timezone/components/ZoneSwitchOffer';
import { Button } from '@/shared/components/ui/Button';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { useOwnCommitments } from '@/shared/data/OwnCommitmentsProvider';
import { useOnline } from '@/shared/device/connection';
import { formatDayOfMonth } from '@/shared/format/dates';
import { shortWeekdayName } from '@/shared/format/weekdays';
import { useMember } from '@/shared/session/MemberProvider';

import { useHasHistory } from '../hooks/useHasHistory';
import { type AgendaItem, agendaOf } from '../services/agenda';
import { DaySummary } from './DaySummary';
import { EmptyDay } from './EmptyDay';
import { FooterButtons, HeaderButtons } from './HomeButtons';

function MoreButton() {
  const { loadMore, loadingMore } = useOwnCommitments();
  const online = useOnline();
  return (
    <Button
      variant="quiet"
      label={online ? 'Show more' : 'Reconnect to see more'}
      busy={loadingMore}
      disabled={!online}
      onPress={loadMore}
    />
  );
}

function renderItem({ item }: { item: AgendaItem }) {
  switch (item.kind) {
    case 'day':
      return (
        <View className="gap-3">
          <ZoneSwitchOffer />
          <StreakAtStakeNotice />
          <DaySummary tally={item.tally} />
        </View>
      );
    case 'heading':
      return <SectionHeading title={item.title} />;
    case 'commitment':
      return <CommitmentRow commitment={item.commitment} />;
    case 'more':
      return <MoreButton />;
  }
}

export function HomeScreen() {
  const { today, zone } = useMember();
  const own = useOwnCommitments();
  const hasHistory = useHasHistory();
  const agenda = useMemo(() => agendaOf(own, dayEnd(today, zone)), [own, today, zone]);
  const empty = agenda.length === 0;

  return (
    <Page
      title="Today"
      subtitle={`${shortWeekdayName(weekdayOf(today))} ${formatDayOfMonth(today)}`}
      header="tab"
      scroll={empty}
      actions={<HeaderButtons />}
      footer={<FooterButtons />}
    >
      {empty ? (
        <>
          <ZoneSwitchOffer />
          <StreakAtStakeNotice />
          {own.status === 'ready' ? <EmptyDay hasHistory={hasHistory} /> : <NotReadyView {...own} />}
        </>
      ) : (
        <PageList
          data={agenda}
          renderItem={renderItem}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
        />
      )}
    </Page>
  );
}
