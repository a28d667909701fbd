import { router } from 'expo-router';
import { View } from 'react-native';

import { MAX_GROUPS } from '@/domain/limits';
import { refusalMessage } from '@/domain/refusals';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { Page } from '@/shared/components/ui/Page';
import { NotReadyView } from '@/shared/data/NotReadyView';
import { showToast } from '@/shared/feedback/toast';

import { useSeats } from '../hooks/useSeats';
import { GroupCard } from './GroupCard';
import { InvitationCard } from './InvitationCard';

export function GroupsScreen() {
  const { joined, invitations, status, retry } = useSeats();
  const empty = status === 'ready' && joined.length + invitations.length === 0;

  function create() {
    if (joined.length >= MAX_GROUPS) showToast(refusalMessage('too-many-groups'), 'error');
    else router.navigate('/groups/new');
  }

  return (
    <Page
      title="Groups"
      header="tab"
      centered={empty}
      footer={<Button label="Create a group" icon="add" onPress={create} />}
    >
      {empty ? (
        <EmptyView
          icon="trophy-outline"
          title="Keep it up together"
          message="Share daily or weekly commitments with up to four peers, and see who is the most consistent."
        />
      ) : (
        <View className="gap-3">
          {status !== 'ready' && <NotReadyView status={status} retry={retry} />}
          {invitations.map((group) => (
            <InvitationCard key={group.id} group={group} />
          ))}
          {joined.map((group) => (
            <GroupCard key={group.id} group={group} />
          ))}
        </View>
      )}
    </Page>
  );
}
