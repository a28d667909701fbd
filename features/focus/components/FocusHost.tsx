import { useKeepAwake } from 'expo-keep-awake';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { type FocusSession, sessionEnd } from '@/domain/commitments/focus';
import { AWAY_LIMIT, BREAK_LENGTH } from '@/domain/commitments/focusTimer';
import { paths } from '@/domain/store/paths';
import { Strip } from '@/shared/components/ui/Strip';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useDocument } from '@/shared/hooks/useList';
import { useSync } from '@/shared/hooks/useMember';
import { useOwnCommitments } from '@/shared/hooks/useOwnCommitments';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { clock } from '@/shared/services/clock/clock';
import { reportUnexpected } from '@/shared/services/registry';
import { formatTimer } from '@/shared/utils/format/durations';

import { useSaveDeliveredSessions } from '../hooks/useRecentSessions';
import { useTimeLeft } from '../hooks/useTimeLeft';
import { runTimer, useActiveTimer } from '../services/activeTimer';
import { playChime } from '../services/chime';
import type { Rest, Timer } from '../services/openTimer';
import { STATE_LOOKS } from './stateLooks';

type Props = { session: FocusSession };

const openFocus = () => router.navigate('/focus');

function Bar({ session: { state }, detail }: Props & { detail?: string }) {
  const { icon, tone } = STATE_LOOKS[state];
  return (
    <Strip icon={icon} tone={tone} message={`Focus session ${state}`} detail={detail} onPress={openFocus} />
  );
}

const RunningBar = ({ session }: Props) => (
  <Bar session={session} detail={formatTimer(useTimeLeft(session.startedAt, sessionEnd(session)))} />
);

function BreakBar({ endsAt, over }: Rest) {
  const timeLeft = useTimeLeft(endsAt - BREAK_LENGTH, endsAt);
  const words = over
    ? { message: 'Your break is over' }
    : { message: 'On a break', detail: formatTimer(timeLeft) };
  return <Strip icon="cafe-outline" tone="done" {...words} onPress={openFocus} />;
}

/** Above every other screen while a session or its break runs, and until the member has seen how it ended. */
function FocusBar({ session, rest }: Props & { rest?: Rest }) {
  if (usePathname() === '/focus') return null;
  if (rest) return <BreakBar {...rest} />;
  return session.state === 'running' ? <RunningBar session={session} /> : <Bar session={session} />;
}

/** Rings as a session finishes, and as its break ends unless that was some time ago. */
function useRinging() {
  const haptics = useHaptics();
  useEffect(
    () =>
      useActiveTimer.subscribe((after, before) => {
        const finished = before?.session?.state === 'running' && after?.session?.state === 'finished';
        const rested =
          before?.rest?.over === false && after?.rest?.over && clock.now() - after.rest.endsAt <= AWAY_LIMIT;
        if (!finished && !rested) return;
        haptics.success();
        playChime().catch(reportUnexpected);
      }),
    [haptics],
  );
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Follows what happens to the session elsewhere: another device ends it, or its commitment is completed. */
function SessionFollower({ timer, session }: { timer: Timer; session: FocusSession }) {
  const stored = useDocument(paths.focusSessions.doc(session.id)).doc;
  const spent = useOwnCommitments().all.some(({ completion }) => completion?.focusSessionId === session.id);

  useEffect(() => {
    if (stored && stored.state !== 'running' && stored.state !== session.state) void timer.adopt(stored);
    else if (spent) void timer.dismiss(session.id);
  }, [timer, session, stored, spent]);
  return null;
}

/** Runs the focus timer beside every screen. */
export function FocusHost() {
  const { memberId } = useSync();
  const enqueue = useEnqueue();
  const active = useActiveTimer((timer) => (timer?.session ? timer : null));
  useSaveDeliveredSessions();
  useEffect(() => runTimer(memberId, enqueue), [memberId, enqueue]);
  useRinging();

  if (!active?.session) return null;
  const { timer, session, rest, present } = active;
  return (
    <>
      {/* A browser lets the screen sleep once the tab is hidden, so each return asks anew. */}
      {session.state === 'running' && present && <KeepAwake />}
      <SessionFollower timer={timer} session={session} />
      <FocusBar session={session} rest={rest} />
    </>
  );
}
