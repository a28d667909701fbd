import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Commitment } from '@/domain/commitments/commitment';
import type { FocusSession } from '@/domain/commitments/focus';
import { abandoned, isUnderWay, readLength } from '@/domain/commitments/focusTimer';
import { MINUTE } from '@/domain/time';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { Page } from '@/shared/components/ui/Page';
import { useClock } from '@/shared/hooks/useClock';
import { useHaptics } from '@/shared/hooks/useHaptics';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { clock } from '@/shared/services/clock/clock';
import { formatTime } from '@/shared/utils/format/dates';
import { formatTimer } from '@/shared/utils/format/durations';
import { newId } from '@/shared/utils/newId';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import { useRecentSessions } from '../hooks/useRecentSessions';
import type { Timer } from '../services/openTimer';
import { Dial } from './Dial';
import { LeavingNote } from './LeavingNote';
import { LengthField, USUAL_MINUTES } from './LengthField';
import { LinkField } from './LinkField';
import { RecentSessions } from './RecentSessions';

export type Suggestion = Pick<FocusSession, 'commitmentId'> & { plannedMinutes?: number };

function PlannedDial({ minutes }: { minutes: number | null }) {
  const { zone } = useMember();
  const length = minutes && minutes * MINUTE;
  const caption = useClock((now) =>
    length ? `Ends at ${formatTime(now + length, zone)}` : 'Choose a length',
  );
  return <Dial figure={length ? formatTimer(length) : '––:––'} progress={0} caption={caption} />;
}

function DeadlineWarning({ commitment: { deadline }, minutes }: { commitment: Commitment; minutes: number }) {
  const { zone } = useMember();
  if (useClock((now) => now + minutes * MINUTE < deadline)) return null;
  return (
    <Callout
      pinned
      tone="failed"
      message={`This would end after the ${formatTime(deadline, zone)} deadline, too late to be proof.`}
    />
  );
}

const askToTakeOver = () =>
  askToConfirm({
    title: 'A session is already running',
    message: 'It began on another device, or before you signed out. Starting a new one abandons it.',
    confirmLabel: 'Start here',
    destructive: true,
  });

export function SessionSetup({ timer, suggestion }: { timer: Timer; suggestion: Suggestion }) {
  const member = useMember();
  const enqueue = useEnqueue();
  const haptics = useHaptics();
  const recent = useRecentSessions();
  const [linkedId, setLinkedId] = useState(suggestion.commitmentId);
  const [chosenLength, setChosenLength] = useState(suggestion.plannedMinutes?.toString());

  const { commitment, loading } = useLinkedCommitment(linkedId);
  const linked = commitment?.state === 'open' ? commitment : undefined;
  const least = linked?.focusMinutes ?? null;
  const length = chosenLength ?? String(least ?? USUAL_MINUTES);
  const { minutes, error } = readLength(length, least);

  function link(chosen: Commitment | undefined) {
    setLinkedId(chosen?.id ?? null);
    if ((minutes ?? 0) < (chosen?.focusMinutes ?? 0)) setChosenLength(undefined);
  }

  async function start(plannedMinutes: number) {
    // Another tab of this browser may have started one, which this screen then shows.
    await timer.tick();
    if (timer.store.getState().session?.state === 'running') return;
    const other = recent.docs.find((session) => isUnderWay(session, clock.now()));
    if (other) {
      if (!(await askToTakeOver())) return;
      if (!(await enqueue({ kind: 'focus', payload: { session: abandoned(other, clock.now()) } }))) return;
    }
    haptics.tap();
    await timer.start({ id: newId(), ownerId: member.id, commitmentId: linked?.id ?? null, plannedMinutes });
  }

  const starting = useMutation({ mutationFn: start });

  const footer = (
    <>
      {linked && minutes !== null && <DeadlineWarning commitment={linked} minutes={minutes} />}
      <Button
        variant="calm"
        icon="play"
        label="Start"
        busy={loading || starting.isPending}
        disabled={minutes === null}
        onPress={() => minutes && starting.mutate(minutes)}
      />
    </>
  );

  return (
    <Page title="Focus" footer={footer}>
      <PlannedDial minutes={minutes} />
      <LengthField label="Length" length={length} least={least} error={error} onChange={setChosenLength} />
      <LinkField linked={linked} onChange={link} />
      {linkedId !== null && !linked && !loading && (
        <Callout message="That commitment is closed or unavailable, so this session won’t be linked to it." />
      )}
      <LeavingNote />
      <RecentSessions list={recent} />
    </Page>
  );
}
