import { router } from 'expo-router';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { CompletionPost } from '@/features/proof/lazy';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Card } from '@/shared/components/ui/Card';
import { MemberText } from '@/shared/components/ui/MemberText';
import { Tag } from '@/shared/components/ui/Tag';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';

import { CommitmentTags } from './CommitmentTags';
import { Countdown } from './Countdown';
import { STATE_NAMES, StateMark } from './StateMark';

function Owner({ id }: { id: string }) {
  const person = usePerson(id);
  return (
    <Tappable
      onPress={() => router.navigate(`/people/${id}`)}
      className="-my-1 min-h-11 max-w-full flex-row items-center gap-2.5 self-start"
    >
      <PersonAvatar person={person} size="sm" />
      <Text variant="label" numberOfLines={1} className="shrink">
        {nameOf(person)}
      </Text>
    </Tappable>
  );
}

function TimeAndState({ commitment: { state, deadline, resolvedAt } }: { commitment: Commitment }) {
  const dayAndTime = useDayAndTime();
  return (
    <View className="flex-row items-center gap-3 border-t border-line pt-4">
      {state !== 'open' && <StateMark state={state} size={44} />}
      <View className="flex-1">
        {state === 'open' ? (
          <Countdown deadline={deadline} large />
        ) : (
          <Text variant="figure" tone={state}>
            {STATE_NAMES[state]}
          </Text>
        )}
        <Text variant="caption" tone="quiet">
          {state === 'done' ? dayAndTime(resolvedAt ?? deadline) : `Deadline: ${dayAndTime(deadline)}`}
        </Text>
      </View>
      {state === 'open' && <Tag tone="flame" label={STATE_NAMES.open} />}
    </View>
  );
}

/** The whole of a commitment: who promised what, where it stands, and what they posted. */
export function CommitmentCard({ commitment }: { commitment: Commitment }) {
  const { ownerId, title, note } = commitment;
  const own = useMember().id === ownerId;

  return (
    <Card className="gap-4">
      {!own && <Owner id={ownerId} />}
      <View className="gap-2">
        <Text variant="title">{title}</Text>
        <MemberText selectable text={note} lines={8} tone="quiet" />
        <CommitmentTags commitment={commitment} />
      </View>
      <TimeAndState commitment={commitment} />
      <CompletionPost commitment={commitment} />
    </Card>
  );
}
