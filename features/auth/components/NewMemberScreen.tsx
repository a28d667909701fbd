import { QueryClientProvider } from '@tanstack/react-query';

import { Button } from '@/shared/components/ui/Button';
import { useSession } from '@/shared/session/sessionStore';
import { signOut } from '@/shared/session/signIn';

import { EntryHeading, EntryPage } from './EntryPage';
import { NewMemberForm } from './NewMemberForm';

export function NewMemberScreen() {
  const queryClient = useSession(({ sync }) => sync?.cache.queryClient);
  if (!queryClient) return null;

  return (
    <EntryPage
      title="Set up your profile"
      beneath={
        <Button compact variant="quiet" label="Sign out" onPress={signOut} className="-mt-3 self-center" />
      }
    >
      <EntryHeading title="Set up your profile">This is how friends find you.</EntryHeading>
      <QueryClientProvider client={queryClient}>
        <NewMemberForm />
      </QueryClientProvider>
    </EntryPage>
  );
}
