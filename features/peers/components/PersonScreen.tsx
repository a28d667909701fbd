import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { Group } from '@/domain/groups/group';
import { idField } from '@/domain/input/fields';
import { quoted } from '@/domain/input/text';
import { hasBlocked } from '@/domain/social/access';
import type { Profile } from '@/domain/social/people';
import { ProfileHero } from '@/features/profile/lazy';
import { SafetyMenu } from '@/features/safety/lazy';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { StatPill } from '@/shared/components/ui/StatPill';
import { useCommand } from '@/shared/hooks/useCommand';
import { useGroups } from '@/shared/hooks/useGroups';
import { useMember, useSync } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';
import { useOnline } from '@/shared/services/device/online';

import { usePeerStreak } from '../hooks/usePeerStreak';
import { IntroCard } from './IntroCard';
import { NobodyHere } from './NobodyHere';
import { PeerCommitments } from './PeerCommitments';
import { QuietCallout } from './PeerWeek';

function whatStays([first, ...others]: Group[]) {
  if (!first) return 'They are not notified.';
  const groups =
    others.length > 0 ? `the ${others.length + 1} groups that you share` : `your group ${quoted(first.name)}`;
  return `You will still see each other’s items in ${groups}.`;
}

function useSharedGroups(personId: string) {
  const { groupIds } = useMember().access;
  return useGroups().docs.filter(
    ({ id, memberIds }) => groupIds.includes(id) && memberIds.includes(personId),
  );
}

function PersonMenu({ person, isPeer }: { person: Profile; isPeer: boolean }) {
  const personId = person.id;
  const shared = useSharedGroups(personId);
  const { mutate } = useCommand('removePeer');

  async function remove() {
    const confirmed = await askToConfirm({
      title: `Remove ${nameOf(person)}?`,
      message: `You will no longer see each other’s streak or commitments. ${whatStays(shared)}`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) mutate({ personId });
  }

  return (
    <SafetyMenu
      variant="card"
      personId={personId}
      target={{ kind: 'person', personId }}
      actions={isPeer ? [{ label: 'Remove peer', icon: 'person-remove-outline', onPress: remove }] : []}
    />
  );
}

function PeerHero({ peer }: { peer: Profile }) {
  const streak = usePeerStreak(peer.id);
  return (
    <View className="gap-3">
      <ProfileHero person={peer}>
        <StatPill icon="flame" value={streak?.current ?? '—'} label="day streak" />
        <StatPill icon="trophy" tone="calm" value={streak?.best ?? '—'} label="best streak" />
      </ProfileHero>
      <QuietCallout personId={peer.id} name={nameOf(peer)} />
    </View>
  );
}

const NOBODY = (
  <Page title="Profile" centered>
    <NobodyHere />
  </Page>
);

function OtherPerson({ id }: { id: string }) {
  const { access } = useMember();
  const isPeer = access.peerIds.includes(id);
  const isGroupMate = useSharedGroups(id).length > 0 && !hasBlocked(access, id);
  const { loadPeople } = useSync();
  const online = useOnline();
  const person = usePerson(id);
  useEffect(() => loadPeople([id], 0), [loadPeople, id, isPeer]);

  if (person === null) return NOBODY;
  if (!person) {
    return (
      <Page title="Profile">
        <NotReadyView status={online ? 'loading' : 'offline'} retry={() => loadPeople([id])} />
      </Page>
    );
  }

  const sharesItems = isPeer || isGroupMate;
  const header = isPeer ? <PeerHero peer={person} /> : <IntroCard person={person} />;
  return (
    <Page
      title={nameOf(person)}
      scroll={!sharesItems}
      actions={<PersonMenu person={person} isPeer={isPeer} />}
    >
      {sharesItems ? <PeerCommitments peerId={id} header={header} /> : header}
    </Page>
  );
}

export function PersonScreen({ id }: { id: string }) {
  if (useMember().id === id) return <Redirect href="/profile" />;
  return idField.safeParse(id).success ? <OtherPerson key={id} id={id} /> : NOBODY;
}
