import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { IconButton } from '@/shared/components/ui/IconButton';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { SearchField } from '@/shared/components/ui/SearchField';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { SkeletonRows } from '@/shared/components/ui/SkeletonRows';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';
import { failureMessage } from '@/shared/services/failures';

import { type RosterSearch, useRoster } from '../hooks/useRoster';
import type { RosterLine } from '../services/roster';
import { RosterRow } from './RosterRow';

/** Beneath a search's matches: why there are no more. */
function SearchNote({ search, hasMatches }: { search: RosterSearch; hasMatches: boolean }) {
  const { handle, flaw, error, isOwn, busy, retry } = search;

  if (!useOnline()) {
    const message = 'You’re offline. Finding new people needs a connection.';
    return <Callout tone="quiet" icon="cloud-offline-outline" message={message} />;
  }
  if (error) {
    const action = { label: 'Try again', onPress: retry };
    return <Callout tone="failed" message={failureMessage(error)} action={action} />;
  }
  if (hasMatches) return null;
  if (busy) return <SkeletonRows count={2} />;
  if (flaw) {
    const rule = flaw.code === 'too_small' ? 'Type at least its first 3 characters.' : flaw.message;
    return <Callout tone="quiet" message={`New people are found by their handle. ${rule}`} />;
  }
  return (
    <EmptyView
      icon="search-outline"
      tone="quiet"
      title={isOwn ? 'That’s your own handle' : `No one found for @${handle}`}
      message="Ask your friend for their handle, or send them your invite link."
      action={{ label: 'Invite a friend', variant: 'secondary', onPress: () => router.navigate('/qr') }}
    />
  );
}

// People move between sections, and the list must not follow the one that was on top.
const STAY_PUT = { disabled: true };

const openOwnCode = () => router.navigate('/qr');

const renderLine = ({ item, index }: { item: RosterLine; index: number }) =>
  item.kind === 'person' ? (
    <RosterRow {...item} />
  ) : (
    <View className={index > 0 ? 'pb-3 pt-4' : 'pb-3'}>
      <SectionHeading title={item.title} detail={String(item.count)} />
    </View>
  );

function NoPeersYet() {
  return (
    <EmptyView
      icon="people-outline"
      title="Who will hold you to it?"
      message={`Peers see the commitments you share, and how they end. Find a friend above, or tell them you’re @${useMember().profile.handle}.`}
      action={{ label: 'Invite a friend', icon: 'qr-code-outline', onPress: openOwnCode }}
    />
  );
}

export function PeersScreen() {
  const [typed, setTyped] = useState('');
  const { lines, status, retry, search } = useRoster(typed);
  const hasLines = lines.length > 0;
  const searching = typed.trim() !== '';

  function beneathList() {
    if (searching) return <SearchNote search={search} hasMatches={hasLines} />;
    if (!hasLines)
      return status === 'ready' ? <NoPeersYet /> : <NotReadyView status={status} retry={retry} />;
    const action = { label: 'Try again', onPress: retry };
    return (
      status === 'failed' && <Callout tone="failed" message="Your requests didn’t load." action={action} />
    );
  }

  return (
    <Page
      title="Peers"
      header="tab"
      scroll={false}
      actions={<IconButton variant="card" icon="qr-code-outline" label="QR code" onPress={openOwnCode} />}
      footer={
        hasLines &&
        !searching && <Button label="Invite a friend" icon="person-add-outline" onPress={openOwnCode} />
      }
    >
      <SearchField label="Search by handle" value={typed} onChangeText={setTyped} busy={search.busy} />
      <PageList
        // A search starts at the top.
        key={String(searching)}
        data={lines}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={renderLine}
        ItemSeparatorComponent={null}
        ListFooterComponent={<View className={hasLines ? 'pt-4' : ''}>{beneathList()}</View>}
        maintainVisibleContentPosition={STAY_PUT}
      />
    </Page>
  );
}
