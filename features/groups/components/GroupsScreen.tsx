import { router } from 'expo-router';

import { MAX_GROUPS } from '@/domain/input/limits';
import { refusalMessage } from '@/domain/input/refusals';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';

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
      scroll={empty}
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
        <PageList
          data={[...invitations, ...joined]}
          keyExtractor={({ id }) => id}
          getItemType={(group) => (invitations.includes(group) ? 'invitation' : 'joined')}
          // A card's own state, such as an answer on its way, must not pass to the next group.
          renderItem={({ item }) =>
            invitations.includes(item) ? (
              <InvitationCard key={item.id} group={item} />
            ) : (
              <GroupCard group={item} />
            )
          }
          ListFooterComponent={status === 'ready' ? null : <NotReadyView status={status} retry={retry} />}
        />
      )}
    </Page>
  );
}
