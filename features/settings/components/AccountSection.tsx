import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { useActiveTimer } from '@/features/focus/lazy';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useMember } from '@/shared/hooks/useMember';
import { useWaitingActions } from '@/shared/hooks/useQueue';
import { useOnline } from '@/shared/services/device/online';
import { loadClient } from '@/shared/services/firebase/callServer';
import { signOut } from '@/shared/session/signIn';
import { queryKeys } from '@/shared/utils/queryKeys';

import { signOutQuestion } from '../services/signOutQuestion';
import { ExportRow } from './ExportRow';

function useSignOut() {
  const question = signOutQuestion({
    waiting: useWaitingActions().length,
    focusing: useActiveTimer((timer) => timer?.session?.state === 'running'),
    online: useOnline(),
  });
  return async () => {
    if (!question || (await askToConfirm(question))) await signOut();
  };
}

/** Firebase keeps it on the device, so it is known offline too. */
async function signInAddress() {
  const { auth } = await loadClient();
  await auth.authStateReady();
  return auth.currentUser?.email ?? null;
}

export function AccountSection() {
  const { profile } = useMember();
  const signOut = useSignOut();
  const { data: address } = useQuery({ queryKey: queryKeys.signInAddress, queryFn: signInAddress });

  return (
    <>
      <SectionHeading title="Account" detail={`@${profile.handle}`} />
      <RowGroup>
        <Row icon="mail-outline" title="Sign-in address" subtitle={address ?? '…'} />
        <ExportRow />
        <Row icon="log-out-outline" title="Sign out" chevron={false} onPress={signOut} />
        <Row
          icon="trash-outline"
          tone="failed"
          title="Delete my account"
          onPress={() => router.navigate('/settings/delete')}
        />
      </RowGroup>
    </>
  );
}
