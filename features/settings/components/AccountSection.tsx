import { router } from 'expo-router';

import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useMember } from '@/shared/hooks/useMember';
import { useWaitingActions } from '@/shared/hooks/useQueue';
import { signOut } from '@/shared/session/signIn';
import { plural } from '@/shared/utils/format/words';

import { ExportRow } from './ExportRow';

const askAboutWaiting = (count: number) =>
  askToConfirm({
    title: `${plural(count, 'action')} still waiting to sync`,
    message:
      'What is waiting stays on this device, and is sent when you next sign in here. A completion keeps its time only if it syncs within 24 hours.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
    destructive: true,
  });

function useSignOut() {
  const waiting = useWaitingActions().length;
  return async () => {
    if (waiting === 0 || (await askAboutWaiting(waiting))) await signOut();
  };
}

export function AccountSection() {
  const { profile } = useMember();
  const signOut = useSignOut();

  return (
    <>
      <SectionHeading title="Account" detail={`@${profile.handle}`} />
      <RowGroup>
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
