import { askToConfirm } from '@/shared/feedback/confirm';
import { plural } from '@/shared/format/plural';
import { useWaitingActions } from '@/shared/queue/useQueue';
import { signOut } from '@/shared/session/signIn';

const askAboutWaiting = (count: number) =>
  askToConfirm({
    title: `${plural(count, 'action')} still waiting to sync`,
    message:
      'What is waiting stays on this device, and is sent when you next sign in here. A completion keeps its time only if it syncs within 24 hours.',
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
    destructive: true,
  });

export function useSignOut() {
  const waiting = useWaitingActions().length;
  return async () => {
    if (waiting === 0 || (await askAboutWaiting(waiting))) await signOut();
  };
}
