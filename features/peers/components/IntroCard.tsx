import { router } from 'expo-router';
import { View } from 'react-native';

import type { Profile } from '@/domain/people';
import type { Tie } from '@/domain/ties';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { PersonAvatar } from '@/shared/people/PersonAvatar';

import { useTie } from '../hooks/usePendingLinks';
import { AnswerButtons, AskButton, WithdrawButton } from './RequestButtons';

const WHAT_PEERS_SEE =
  'Peers see each other’s streak and shared commitments, past ones too. Private ones stay private.';

const WORDS: Record<Tie, [title: string, message: string]> = {
  none: ['Add as a peer?', WHAT_PEERS_SEE],
  incoming: ['Wants to be your peer', WHAT_PEERS_SEE],
  outgoing: ['Request sent', 'You become peers as soon as they accept.'],
  peer: ['You are peers', 'You see each other’s streak and shared commitments.'],
  blocked: ['You blocked this person', 'They can’t find you or send you requests.'],
};

/** Who someone is, and the next step toward being their peer. */
export function IntroCard({ person }: { person: Profile }) {
  const { id, displayName, handle } = person;
  const tie = useTie(id);
  const [title, message] = WORDS[tie];
  const about = { personId: id, name: displayName };

  return (
    <Card className="gap-5 p-5 pt-8">
      <View className="items-center">
        <PersonAvatar person={person} size="xl" className="mb-3" />
        <Text variant="title" className="max-w-full text-center">
          {displayName}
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
      {tie === 'none' && <AskButton {...about} />}
      {tie === 'incoming' && <AnswerButtons {...about} />}
      {tie === 'outgoing' && <WithdrawButton {...about} />}
      {tie === 'peer' && <Button label="See profile" onPress={() => router.replace(`/people/${id}`)} />}
      {tie === 'blocked' && (
        <Button
          variant="neutral"
          label="Blocked people"
          onPress={() => router.navigate('/settings/blocked')}
        />
      )}
    </Card>
  );
}
