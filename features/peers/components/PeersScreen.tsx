import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyView } from '@/shared/components/ui/EmptyView';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Notice } from '@/shared/components/ui/Notice';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { SearchField } from '@/shared/components/ui/SearchField';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { useMember } from '@/shared/session/MemberProvider';

import { useRoster } from '../hooks/useRoster';
import type { RosterLine } from '../roster';
import { RosterRow } from './RosterRow';
import { SearchNote } from './SearchNote';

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
      status === 'failed' && <Notice tone="failed" message="Your requests didn’t load." action={action} />
    );
  }

  return (
    <Page
      title="Peers"
      header="tab"
      scroll={false}
      actions={<IconButton variant="card" icon="qr-code-outline" label="QR code" onPress={openOwnCode} />}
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
