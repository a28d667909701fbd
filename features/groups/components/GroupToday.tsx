import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import type { Group } from '@/domain/groups';
import { CommitmentRow } from '@/features/commitments/components/CommitmentRow';
import { useHeldRules } from '@/features/recurring/hooks/useHeldRules';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Notice } from '@/shared/components/ui/Notice';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useGutter } from '@/shared/components/ui/useGutter';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { useOnline } from '@/shared/device/connection';
import { useMember } from '@/shared/session/MemberProvider';

import { useGroupToday } from '../hooks/useGroupToday';
import { MemberDay } from './MemberDay';
import { SeatRow } from './SeatRow';

export function GroupToday({ group }: { group: Group }) {
  const { id } = useMember();
  const gutter = useGutter();
  const online = useOnline();
  const { occurrences, status, retry } = useGroupToday(group);
  const schedule = useHeldRules(group.id);
  const isCreator = group.creatorId === id;
  const alone = group.seatIds.length === 1;
  const dayOf = (memberId: string) => occurrences.filter(({ ownerId }) => ownerId === memberId);
  const invitedIds = group.seatIds.filter((seatId) => !group.memberIds.includes(seatId));
  const openSettings = () => router.navigate(`/groups/${group.id}/edit`);

  function ownDay() {
    const own = dayOf(id);
    if (own.length > 0) return own.map((item) => <CommitmentRow key={item.id} commitment={item} hideGroup />);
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
      return <Notice icon="people-outline" message="It’s only you so far." action={action} />;
    }
    if (status !== 'ready') return <NotReadyView status={status} retry={retry} />;
    return group.memberIds
      .filter((memberId) => memberId !== id)
      .map((memberId) => <MemberDay key={memberId} memberId={memberId} occurrences={dayOf(memberId)} />);
  }

  return (
    <ScrollView className="flex-1" style={{ marginHorizontal: -gutter }}>
      <View className="page-column gap-3 pb-6">
        {ownDay()}
        {!alone && (
          <SectionHeading title="The others" detail={online ? 'In their own day' : 'As last seen online'} />
        )}
        {otherDays()}
        {invitedIds.length > 0 && (
          <RowGroup>
            {invitedIds.map((personId) => (
              <SeatRow key={personId} personId={personId} role="Invited" />
            ))}
          </RowGroup>
        )}
      </View>
    </ScrollView>
  );
}
