import { View } from 'react-native';

import type { Group } from '@/domain/groups/group';
import { currentRules, latestTerms } from '@/domain/recurrence/rule';
import { AcceptOrDecline } from '@/shared/components/ui/AcceptOrDecline';
import { Callout } from '@/shared/components/ui/Callout';
import { Card } from '@/shared/components/ui/Card';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Text } from '@/shared/components/ui/Text';
import { useCommand } from '@/shared/hooks/useCommand';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { invitationRulesList } from '@/shared/sync/queries/groups';

import { describeDates, describeStake } from '../services/challengeWords';
import { Faces } from './Faces';
import { OfferedRules, OfferHeading } from './GroupOffer';

/** It can be answered only once its commitments are on screen. */
export function InvitationCard({ group: { id, name, creatorId, memberIds, challenge } }: { group: Group }) {
  const member = useMember();
  const people = usePeople(memberIds);
  const { docs: rules, status, retry } = useList(invitationRulesList(member, id));
  const { mutate, isPending, variables } = useCommand('answerInvite');

  return (
    <Card className="gap-3">
      <OfferHeading inviter={nameOf(people.get(creatorId))} name={name} />
      <View className="flex-row items-center gap-2">
        <Faces ids={memberIds} />
        <Text variant="caption" tone="quiet" className="flex-1">
          {memberIds.map((memberId) => nameOf(people.get(memberId))).join(', ')}
        </Text>
      </View>
      {status === 'ready' ? (
        <>
          <OfferedRules rules={currentRules(rules).map(latestTerms)} invitee={member.account} />
          {challenge && challenge.lastDate >= member.today && (
            <Callout
              tone="flame"
              icon="trophy-outline"
              title={`Challenge: ${describeDates(challenge, member.today)}`}
              message={describeStake(challenge)}
            />
          )}
          <Text variant="caption" tone="quiet">
            Its commitments become yours too, and its members see how they end.
          </Text>
          <AcceptOrDecline
            compact
            name={name}
            sending={isPending ? variables.accept : undefined}
            onAnswer={(accept) => mutate({ groupId: id, accept })}
          />
        </>
      ) : (
        <NotReadyView status={status} retry={retry} />
      )}
    </Card>
  );
}
