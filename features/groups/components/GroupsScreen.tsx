import { router } from 'expo-router';
import { View } from 'react-native';

import { MAX_GROUPS } from '@/domain/input/limits';
import { refusalMessage } from '@/domain/input/refusals';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';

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
