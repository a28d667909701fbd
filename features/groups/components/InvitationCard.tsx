import { View } from 'react-native';

import type { Group } from '@/domain/groups/group';
import { AcceptOrDecline } from '@/shared/components/ui/AcceptOrDecline';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { useCommand } from '@/shared/hooks/useCommand';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';

import { Faces } from './Faces';

export function InvitationCard({ group: { id, name, creatorId, memberIds } }: { group: Group }) {
  const people = usePeople(memberIds);
  const { mutate, isPending, variables } = useCommand('answerInvite');

  return (
    <Card className="gap-3">
      <View>
        <Text
          variant="label"
          tone="flame"
          leftToRight
        >{`${nameOf(people.get(creatorId))} invites you to`}</Text>
        <Text variant="heading">{name}</Text>
      </View>
      <View className="flex-row items-center gap-2">
        <Faces ids={memberIds} />
        <Text variant="caption" tone="quiet" className="flex-1">
          {memberIds.map((memberId) => nameOf(people.get(memberId))).join(', ')}
        </Text>
      </View>
      <Text variant="caption" tone="quiet">
        Its commitments become yours too, and its members see how they end.
      </Text>
      <AcceptOrDecline
        compact
        name={name}
        sending={isPending ? variables.accept : undefined}
        onAnswer={(accept) => mutate({ groupId: id, accept })}
      />
    </Card>
  );
}
