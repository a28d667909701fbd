import { router } from 'expo-router';

import { handleField } from '@/domain/social/people';
import { Button } from '@/shared/components/ui/Button';
import { EmptyView } from '@/shared/components/ui/EmptyView';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { useMember } from '@/shared/hooks/useMember';
import { useOnline } from '@/shared/services/device/online';

import { useHandleSearch } from '../hooks/useHandleSearch';
import { IntroCard } from './IntroCard';
import { NobodyHere } from './NobodyHere';

const OwnInvite = () => (
  <EmptyView
    icon="link-outline"
    title="This is your own invite link"
    message="Send it to a friend, and they can ask to be your peer."
    action={{ label: 'Show my code', onPress: () => router.replace('/qr') }}
  />
);

function Inviter({ handle }: { handle: string }) {
  const { data: found, isError, refetch } = useHandleSearch(handle);
  const online = useOnline();

  if (!found) {
    const waiting = isError ? 'failed' : 'loading';
    return <NotReadyView status={online ? waiting : 'offline'} retry={() => void refetch()} />;
  }
  const person = found.find((candidate) => candidate.handle === handle);
  if (!person) return <NobodyHere />;
  return (
    <>
      <IntroCard person={person} />
      <Button variant="quiet" label="Go to Home" onPress={() => router.dismissTo('/')} />
    </>
  );
}

/** Opening a link sends nothing: the member sees whose it is, and chooses. */
export function InviteScreen({ linkedHandle }: { linkedHandle: string }) {
  const handle = handleField.safeParse(linkedHandle).data;
  const isOwn = useMember().profile.handle === handle;
  const inviter = handle ? <Inviter key={handle} handle={handle} /> : <NobodyHere />;

  return (
    <Page title="Invitation" header="close" centered>
      {isOwn ? <OwnInvite /> : inviter}
    </Page>
  );
}
