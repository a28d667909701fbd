import { Redirect } from 'expo-router';
import { useEffect } from 'react';

import { idField } from '@/domain/fields';
import type { Profile } from '@/domain/people';
import { ProfileHero } from '@/features/profile/components/ProfileHero';
import { SafetyMenu } from '@/features/safety/components/SafetyMenu';
import { usePeerStreak } from '@/features/streak/hooks/usePeerStreak';
import { Page } from '@/shared/components/ui/Page';
import { StatPill } from '@/shared/components/ui/StatPill';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { useOnline } from '@/shared/device/connection';
import { usePerson } from '@/shared/people/usePeople';
import { useMember, useSync } from '@/shared/session/MemberProvider';

import { IntroCard } from './IntroCard';
import { NobodyHere } from './NobodyHere';
import { PeerCommitments } from './PeerCommitments';
import { RemovePeerButton } from './RemovePeerButton';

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
