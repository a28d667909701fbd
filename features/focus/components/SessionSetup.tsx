import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Commitment } from '@/domain/commitment';
import type { FocusSession } from '@/domain/focus';
import { abandoned, isUnderWay, readLength } from '@/domain/focusTimer';
import { MINUTE } from '@/domain/time';
import { clock, useClock } from '@/shared/clock/clock';
import { Button } from '@/shared/components/ui/Button';
import { Notice } from '@/shared/components/ui/Notice';
import { Page } from '@/shared/components/ui/Page';
import { newId } from '@/shared/device/newId';
import { useHaptics } from '@/shared/device/useHaptics';
import { askToConfirm } from '@/shared/feedback/confirm';
import { formatTime } from '@/shared/format/dates';
import { formatTimer } from '@/shared/format/durations';
import { useEnqueue } from '@/shared/queue/useQueue';
import { useMember } from '@/shared/session/MemberProvider';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import { useRecentSessions } from '../hooks/useRecentSessions';
import type { Timer } from '../services/openTimer';
import { Dial } from './Dial';
import { LeavingRule } from './LeavingRule';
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
    <Notice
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
        <Notice message="That commitment is closed or unavailable, so this session won’t be linked to it." />
      )}
      <LeavingRule />
      <RecentSessions list={recent} />
    </Page>
  );
}
