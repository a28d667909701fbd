import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { absenceOn } from '@/domain/accounts/absence';
import { type Group, invitedIds } from '@/domain/groups/group';
import { GROUP_SEATS } from '@/domain/input/limits';
import { CommitmentRow } from '@/features/commitments';
import { FocusingFriends } from '@/features/focus/lazy';
import { AwayRow, useCurrentRules } from '@/features/recurring/lazy';
import { Callout } from '@/shared/components/ui/Callout';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useGutter } from '@/shared/components/ui/useGutter';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';

import { useGroupToday } from '../hooks/useGroupToday';
import { ChallengeCard, ChallengesRow } from './ChallengeCard';
import { GroupLinkRow } from './GroupLinkRow';
import { JoinRequests } from './JoinRequests';
import { MemberDay } from './MemberDay';
import { SeatRow } from './SeatRow';

export function GroupToday({ group }: { group: Group }) {
  const { id, account, today } = useMember();
  const gutter = useGutter();
  const online = useOnline();
  const { occurrences, status, retry } = useGroupToday(group);
  const schedule = useCurrentRules(group.id);
  const isCreator = group.creatorId === id;
  const alone = group.seatIds.length === 1;
  const hasRoom = isCreator && group.seatIds.length < GROUP_SEATS;
  const offersChallenges = !group.challenge && (isCreator || group.lastResult !== undefined);
  const dayOf = (memberId: string) => occurrences.filter(({ ownerId }) => ownerId === memberId);
  const invited = invitedIds(group);
  const openSettings = () => router.navigate(`/groups/${group.id}/edit`);

  function ownDay() {
    const own = dayOf(id);
    if (own.length > 0) return own.map((item) => <CommitmentRow key={item.id} commitment={item} hideGroup />);
    if (absenceOn(today, group.id, account.absences))
      return (
        <RowGroup>
          <AwayRow />
        </RowGroup>
      );
    if (schedule.status !== 'ready') return <NotReadyView status={schedule.status} retry={schedule.retry} />;
    if (schedule.rules.length > 0) {
      return (
        <RowGroup>
          <Row
            icon="cafe-outline"
            tone="quiet"
            title="Nothing due for you today"
            subtitle="See what’s coming"
            onPress={openSettings}
          />
        </RowGroup>
      );
    }
    const add = () => schedule.addAt(`/groups/${group.id}/rules/new`);
    return (
      <EmptyView
        icon="repeat"
        title="Nothing to keep yet"
        message={
          isCreator
            ? 'Add something for everyone to do daily or weekly.'
            : 'The group’s creator adds what everyone keeps.'
        }
        action={isCreator ? { label: 'Add a commitment', icon: 'add', onPress: add } : undefined}
      />
    );
  }

  function otherDays() {
    if (alone) {
      const action = { label: 'Choose peers', onPress: openSettings };
      return <Callout icon="people-outline" message="It’s only you so far." action={action} />;
    }
    if (status !== 'ready') return <NotReadyView status={status} retry={retry} />;
    return group.memberIds
      .filter((memberId) => memberId !== id)
      .map((memberId) => (
        <MemberDay key={memberId} groupId={group.id} memberId={memberId} occurrences={dayOf(memberId)} />
      ));
  }

  return (
    <ScrollView className="flex-1" style={{ marginHorizontal: -gutter }}>
      <View className="page-column gap-3 pb-6">
        {isCreator && <JoinRequests groupId={group.id} />}
        {group.challenge && <ChallengeCard group={group} challenge={group.challenge} />}
        {ownDay()}
        <FocusingFriends among={occurrences} />
        {!alone && (
          <SectionHeading title="The others" detail={online ? 'In their own day' : 'As last seen online'} />
        )}
        {otherDays()}
        {invited.length > 0 && (
          <RowGroup>
            {invited.map((personId) => (
              <SeatRow key={personId} personId={personId} role="Invited" />
            ))}
          </RowGroup>
        )}
        {(hasRoom || offersChallenges) && (
          <RowGroup>
            {hasRoom && <GroupLinkRow group={group} />}
            {offersChallenges && <ChallengesRow group={group} />}
          </RowGroup>
        )}
      </View>
    </ScrollView>
  );
}
