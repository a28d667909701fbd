import { router } from 'expo-router';
import { View } from 'react-native';

import type { Profile } from '@/domain/social/people';
import type { Relationship } from '@/domain/social/relationships';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { nameOf } from '@/shared/hooks/usePeople';

import { useRelationship } from '../hooks/usePendingLinks';
import { AnswerButtons, AskButton, WithdrawButton } from './RequestButtons';

const WHAT_PEERS_SEE =
  'Peers see each other’s streak and shared commitments, past ones too. Private ones stay private.';

const WORDS: Record<Relationship, [title: string, message: string]> = {
  none: ['Add as a peer?', WHAT_PEERS_SEE],
  incoming: ['Wants to be your peer', WHAT_PEERS_SEE],
  outgoing: ['Request sent', 'You become peers as soon as they accept.'],
  peer: ['You are peers', 'You see each other’s streak and shared commitments.'],
  blocked: ['You blocked this person', 'They can’t find you or send you requests.'],
};

/** Who someone is, and the next step toward being their peer. */
export function IntroCard({ person }: { person: Profile }) {
  const { id, handle } = person;
  const relationship = useRelationship(id);
  const [title, message] = WORDS[relationship];
  const about = { personId: id, name: nameOf(person) };

  return (
    <Card className="gap-5 p-5 pt-8">
      <View className="items-center">
        <PersonAvatar person={person} size="xl" className="mb-3" />
        <Text variant="title" className="max-w-full text-center">
          {about.name}
        </Text>
        <Text tone="quiet" className="max-w-full text-center">{`@${handle}`}</Text>
      </View>
      <View aria-live="polite" className="gap-1 border-t border-line pt-5">
        <Text variant="strong" className="text-center">
          {title}
        </Text>
        <Text variant="caption" tone="quiet" className="text-center web:text-balance">
          {message}
        </Text>
      </View>
      {relationship === 'none' && <AskButton {...about} />}
      {relationship === 'incoming' && <AnswerButtons {...about} />}
      {relationship === 'outgoing' && <WithdrawButton {...about} />}
      {relationship === 'peer' && (
        <Button label="See profile" onPress={() => router.replace(`/people/${id}`)} />
      )}
      {relationship === 'blocked' && (
        <Button
          variant="neutral"
          label="Blocked people"
          onPress={() => router.navigate('/settings/blocked')}
        />
      )}
    </Card>
  );
}
