import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { GROUP_SEATS } from '@/domain/input/limits';
import type { Profile } from '@/domain/social/people';
import { answersTo } from '@/domain/social/search';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Row } from '@/shared/components/ui/Row';
import { SearchField } from '@/shared/components/ui/SearchField';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Tag } from '@/shared/components/ui/Tag';
import { Text } from '@/shared/components/ui/Text';
import { useMember, useSync } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { useOnline } from '@/shared/services/device/online';
import { failureMessage } from '@/shared/services/failures';

const SEARCH_FROM = 8;
const MAX_LISTED = 25;

type Props = {
  seatIds: string[];
  /** Rejects with the reason if the person can't have a seat. */
  invite(personId: string): Promise<void>;
};

function Candidate({ peer, seatIds, invite }: Props & { peer: Profile }) {
  const { mutate, isPending, error } = useMutation({ mutationFn: () => invite(peer.id) });
  const seated = seatIds.includes(peer.id);
  return (
    <>
      <Row
        title={nameOf(peer)}
        subtitle={`@${peer.handle}`}
        lines={1}
        leading={<PersonAvatar person={peer} />}
        trailing={
          seated ? (
            <Tag tone="done" icon="checkmark" label="Has a seat" />
          ) : (
            <Button
              compact
              variant="secondary"
              label="Invite"
              accessibilityLabel={`Invite ${nameOf(peer)}`}
              busy={isPending}
              onPress={mutate}
            />
          )
        }
      />
      {error && !seated && <Callout tone="failed" message={failureMessage(error)} className="mx-4" />}
    </>
  );
}

function Candidates(props: Props) {
  const { peerIds } = useMember().access;
  const { loadPeople } = useSync();
  const people = usePeople(peerIds);
  const online = useOnline();
  const [typed, setTyped] = useState('');
  // Whoever is invited from here keeps their row, so that nothing moves under the finger.
  const [seatedBefore] = useState(props.seatIds);
  const freeIds = peerIds.filter((id) => !seatedBefore.includes(id));
  const loaded = freeIds.every((id) => people.has(id));
  const matches = freeIds
    .flatMap((id) => people.get(id) ?? [])
    .filter((peer) => answersTo(peer, typed))
    .sort((a, b) => a.displayName.localeCompare(b.displayName));

  if (freeIds.length === 0) {
    return (
      <EmptyView
        icon="people-outline"
        title={peerIds.length > 0 ? 'All your peers have a seat' : 'No peers to invite yet'}
        message="Once a group is made, its link brings in anyone else."
      />
    );
  }
  return (
    <>
      <Text variant="caption" tone="quiet">
        {`${props.seatIds.length} of ${GROUP_SEATS} seats taken, counting you and those invited.`}
      </Text>
      {freeIds.length >= SEARCH_FROM && (
        <SearchField label="Search your peers" value={typed} onChangeText={setTyped} />
      )}
      <View className="-mx-4">
        {matches.slice(0, MAX_LISTED).map((peer) => (
          <Candidate key={peer.id} peer={peer} {...props} />
        ))}
      </View>
      {!loaded && <NotReadyView status={online ? 'loading' : 'offline'} retry={() => loadPeople(freeIds)} />}
      {loaded && matches.length === 0 && <Text tone="quiet">No peer to invite goes by that name.</Text>}
      {matches.length > MAX_LISTED && (
        <Text tone="quiet">{`Search to find the other ${matches.length - MAX_LISTED}.`}</Text>
      )}
    </>
  );
}

export function InviteRow(props: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row icon="person-add-outline" title="Invite peers" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Invite peers" onClose={() => setOpen(false)}>
        <Candidates {...props} />
      </Sheet>
    </>
  );
}
