import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Commitment } from '@/domain/commitments/commitment';
import type { FocusSession } from '@/domain/commitments/focus';
import { readLength, USUAL_MINUTES } from '@/domain/commitments/focusTimer';
import { MINUTE } from '@/domain/time';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { Page } from '@/shared/components/ui/Page';
import { useClock } from '@/shared/hooks/useClock';
import { useList } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { focusingList } from '@/shared/sync/queries/posts';
import { formatTime } from '@/shared/utils/format/dates';
import { formatTimer } from '@/shared/utils/format/durations';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import { useRecentSessions } from '../hooks/useRecentSessions';
import { linkTo, useStartSession } from '../hooks/useStartSession';
import type { Timer } from '../services/openTimer';
import { Dial } from './Dial';
import { FocusingFriends } from './FocusingFriends';
import { LeavingNote } from './LeavingNote';
import { LengthField } from './LengthField';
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

export function DeadlineWarning({
  commitment: { deadline },
  minutes,
}: {
  commitment: Commitment;
  minutes: number;
}) {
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

type Props = { timer: Timer; suggestion: Suggestion; onStart(): void };

export function SessionSetup({ timer, suggestion, onStart }: Props) {
  const recent = useRecentSessions();
  const friends = useList(focusingList(useMember())).docs;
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

  const starting = useMutation({ mutationFn: useStartSession(timer), onSuccess: onStart });

  const footer = (
    <>
      {linked && minutes !== null && <DeadlineWarning commitment={linked} minutes={minutes} />}
      <Button
        variant="calm"
        icon="play"
        label="Start"
        busy={loading || starting.isPending}
        disabled={minutes === null}
        onPress={() => minutes && starting.mutate({ ...linkTo(linked), plannedMinutes: minutes })}
      />
    </>
  );

  return (
    <Page title="Focus" footer={footer}>
      <FocusingFriends among={friends} />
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
