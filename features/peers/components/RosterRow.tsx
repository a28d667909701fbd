import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';

import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Row } from '@/shared/components/ui/Row';
import { Tag } from '@/shared/components/ui/Tag';
import { nameOf } from '@/shared/hooks/usePeople';

import { usePeerStreak } from '../hooks/usePeerStreak';
import type { RosterPerson } from '../services/roster';
import { AwayTag, PeerWeek, QuietBadge } from './PeerWeek';
import { AnswerButtons, AskButton, WithdrawButton } from './RequestButtons';

function PeerStanding({ personId, name }: { personId: string; name: string }) {
  const days = usePeerStreak(personId)?.current;
  if (!days) return <QuietBadge personId={personId} name={name} />;
  return (
    <View accessible role="img" aria-label={`${days}-day streak`}>
      <Tag icon="flame" tone="flame" label={String(days)} />
    </View>
  );
}

const TRAILING = {
  peer: null,
  outgoing: WithdrawButton,
  none: AskButton,
  incoming: null,
  blocked: null,
};

type Props = RosterPerson & { first: boolean; last: boolean };

/** A section's rows join up into one card. Rows are recycled, so their buttons are keyed by person. */
export const RosterRow = memo(function RosterRow({ id, profile, relationship, first, last }: Props) {
  const name = nameOf(profile);
  // Peers are sorted by name, so until that is known the row may be about to move out of sight.
  const isPlacedPeer = relationship === 'peer' && profile !== undefined;
  const Trailing = isPlacedPeer ? PeerStanding : TRAILING[relationship];

  return (
    <View
      className={`border-x border-line bg-card ${first ? 'rounded-t-card border-t' : ''} ${last ? 'rounded-b-card border-b' : ''}`}
    >
      {!first && <View className="mx-4 h-px bg-line" />}
      <Row
        leading={<PersonAvatar person={profile} />}
        title={name}
        subtitle={profile && `@${profile.handle}`}
        lines={2}
        chevron={false}
        trailing={Trailing && <Trailing key={id} personId={id} name={name} compact />}
        onPress={() => router.navigate(`/people/${id}`)}
      >
        {isPlacedPeer && <PeerWeek peerId={id} />}
        {isPlacedPeer && <AwayTag peerId={id} />}
      </Row>
      {relationship === 'incoming' && (
        <View className="px-4 pb-4">
          <AnswerButtons key={id} personId={id} name={name} compact />
        </View>
      )}
    </View>
  );
});
