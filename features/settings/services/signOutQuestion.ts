import { plural } from '@/shared/utils/format/words';

type Situation = { waiting: number; focusing: boolean; online: boolean };

/** What signing out would cost just now. Null if it is nothing. */
export function signOutQuestion({ waiting, focusing, online }: Situation) {
  const costs = [
    waiting > 0 && {
      title: `${plural(waiting, 'action')} still waiting to sync`,
      words:
        'What is waiting stays on this device, and is sent when you next sign in here. A completion keeps its time only if it syncs within 24 hours.',
    },
    focusing && {
      title: 'A focus session is running',
      words: 'Signing out ends your focus session, and it won’t count.',
    },
    !online && {
      title: 'You’re offline',
      words:
        'You can’t sign in again without a connection. Until then you can’t complete anything here and no reminder rings, but your deadlines stand.',
    },
  ].filter((cost) => cost !== false);
  if (!costs[0]) return null;

  return {
    title: costs[0].title,
    message: costs.map(({ words }) => words).join('\n\n'),
    confirmLabel: 'Sign out',
    cancelLabel: 'Stay signed in',
    destructive: true,
  };
}
