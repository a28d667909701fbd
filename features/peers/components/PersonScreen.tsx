import { Redirect } from 'expo-router';
import { useEffect } from 'react';

import type { Group } from '@/domain/groups/group';
import { idField } from '@/domain/input/fields';
import type { Profile } from '@/domain/social/people';
import { ProfileHero } from '@/features/profile/lazy';
import { SafetyMenu } from '@/features/safety/lazy';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { IconButton } from '@/shared/components/ui/IconButton';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { StatPill } from '@/shared/components/ui/StatPill';
import { useCommand } from '@/shared/hooks/useCommand';
import { useGroups } from '@/shared/hooks/useGroups';
import { useMember, useSync } from '@/shared/hooks/useMember';
import { usePerson } from '@/shared/hooks/usePeople';
import { useOnline } from '@/shared/services/device/online';

import { usePeerStreak } from '../hooks/usePeerStreak';
import { IntroCard } from './IntroCard';
import { NobodyHere } from './NobodyHere';
import { PeerCommitments } from './PeerCommitments';

function whatStays([first, ...others]: Group[]) {
  if (!first) return 'They are not notified.';
  const groups =
    others.length > 0 ? `the ${others.length + 1} groups that you share` : `your group “${first.name}”`;
  return `You will still see each other’s items in ${groups}.`;
}

function RemovePeerButton({ peer }: { peer: Profile }) {
  const { groupIds } = useMember().access;
  const shared = useGroups().docs.filter(
    ({ id, memberIds }) => groupIds.includes(id) && memberIds.includes(peer.id),
  );
  const { mutate, isPending } = useCommand('removePeer');

  async function remove() {
    const confirmed = await askToConfirm({
      title: `Remove ${peer.displayName}?`,
      message: `You will no longer see each other’s streak or commitments. ${whatStays(shared)}`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) mutate({ personId: peer.id });
  }

  return (
    <IconButton
      variant="card"
      icon="person-remove-outline"
      tone="failed"
      label="Remove peer"
      disabled={isPending}
      onPress={remove}
    />
  );
}

function PeerHero({ peer }: { peer: Profile }) {
  const streak = usePeerStreak(peer.id);
  return (
    <ProfileHero person={peer}>
      <StatPill icon="flame" value={streak?.current ?? '—'} label="day streak" />
      <StatPill icon="trophy" tone="calm" value={streak?.best ?? '—'} label="best streak" />
    </ProfileHero>
  );
}

const NOBODY = (
  <Page title="Profile" centered>
    <NobodyHere />
  </Page>
);

function OtherPerson({ id }: { id: string }) {
  const isPeer = useMember().access.peerIds.includes(id);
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

  const actions = (
    <>
      {isPeer && <RemovePeerButton peer={person} />}
      <SafetyMenu variant="card" personId={id} target={{ kind: 'person', personId: id }} />
    </>
  );
  return (
    <Page title={isPeer ? 'Peer' : 'Profile'} scroll={!isPeer} actions={actions}>
      {isPeer ? (
        <PeerCommitments peerId={id} header={<PeerHero peer={person} />} />
      ) : (
        <IntroCard person={person} />
      )}
    </Page>
  );
}

export function PersonScreen({ id }: { id: string }) {
  if (useMember().id === id) return <Redirect href="/profile" />;
  return idField.safeParse(id).success ? <OtherPerson key={id} id={id} /> : NOBODY;
}
