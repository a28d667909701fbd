import { router, usePathname } from 'expo-router';

import type { FocusSession } from '@/domain/focus';
import { Strip } from '@/shared/components/ui/Strip';
import { formatTimer } from '@/shared/format/durations';

import { useTimeLeft } from '../hooks/useTimeLeft';
import { STATE_LOOKS } from './stateLooks';

type Props = { session: FocusSession };

function Bar({ session: { state }, detail }: Props & { detail?: string }) {
  const { icon, tone } = STATE_LOOKS[state];
  return (
    <Strip
      icon={icon}
      tone={tone}
      message={`Focus session ${state}`}
      detail={detail}
      onPress={() => router.navigate('/focus')}
    />
  );
}

const RunningBar = ({ session }: Props) => (
  <Bar session={session} detail={formatTimer(useTimeLeft(session))} />
);

/** Above every other screen while a session runs, and until the member has seen how it ended. */
export function FocusBar({ session }: Props) {
  if (usePathname() === '/focus') return null;
  return session.state === 'running' ? <RunningBar session={session} /> : <Bar session={session} />;
}
