import { router } from 'expo-router';
import { View } from 'react-native';

import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { AcceptOrDecline } from '@/shared/components/ui/AcceptOrDecline';
import { Card } from '@/shared/components/ui/Card';
import { Row } from '@/shared/components/ui/Row';
import { useCommand } from '@/shared/hooks/useCommand';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';
import { peerRequestsList } from '@/shared/sync/queries/social';

function JoinRequest({ personId }: { personId: string }) {
  const person = usePerson(personId);
  const { mutate, isPending, variables } = useCommand('answerRequest');
  if (!person) return null;

  return (
    <Card className="p-0">
      <Row
        leading={<PersonAvatar person={person} />}
        title={nameOf(person)}
        subtitle={`@${person.handle} asks to join, and to be your peer`}
        onPress={() => router.navigate(`/people/${personId}`)}
      />
      <View className="px-4 pb-4">
        <AcceptOrDecline
          compact
          name={nameOf(person)}
          sending={isPending ? variables.accept : undefined}
          onAnswer={(accept) => mutate({ personId, accept })}
        />
      </View>
    </Card>
  );
}

/** For the creator: those who came by the group's link, and wait for an answer. */
export function JoinRequests({ groupId }: { groupId: string }) {
  return useList(peerRequestsList(useMember()))
    .docs.filter((request) => request.groupId === groupId)
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(({ requesterId }) => <JoinRequest key={requesterId} personId={requesterId} />);
}
