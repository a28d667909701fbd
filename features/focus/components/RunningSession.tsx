import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type FocusSession, sessionEnd } from '@/domain/commitments/focus';
import { withoutBlocked } from '@/domain/social/access';
import { MINUTE } from '@/domain/time';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Button } from '@/shared/components/ui/Button';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useCommitment } from '@/shared/hooks/useCommitments';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { formatTime } from '@/shared/utils/format/dates';
import { formatTimer } from '@/shared/utils/format/durations';
import { listNames } from '@/shared/utils/format/words';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import { useTimeLeft } from '../hooks/useTimeLeft';
import type { Timer } from '../services/openTimer';
import { Dial } from './Dial';
import { LeavingNote } from './LeavingNote';

/** The one part of the screen that redraws every second. */
function LiveDial({ session }: { session: FocusSession }) {
  const timeLeft = useTimeLeft(session.startedAt, sessionEnd(session));
  return (
    <Dial
      large
      figure={formatTimer(timeLeft)}
      progress={1 - timeLeft / (session.plannedMinutes * MINUTE)}
      caption={`Ends at ${formatTime(sessionEnd(session), useMember().zone)}`}
    />
  );
}

const MOST_FACES = 3;

/** The others who are focusing around one commitment: its owner, and those who joined. */
function Company({ commitmentId }: { commitmentId: string }) {
  const { id, access } = useMember();
  const { ownerId = id, focusUntil, joinerIds = [] } = useCommitment(commitmentId).commitment ?? {};
  const together = useClock((now) => now < (focusUntil ?? 0) && [ownerId, ...joinerIds].includes(id));
  const others = withoutBlocked(access, [ownerId, ...joinerIds], (personId) => personId).filter(
    (personId) => personId !== id,
  );
  const shown = others.slice(0, MOST_FACES);
  const people = usePeople(shown);
  if (!together || others.length === 0) return null;

  const names = shown.map((personId) => nameOf(people.get(personId)));
  return (
    <View
      role="status"
      className="max-w-full flex-row items-center gap-1 self-center rounded-3xl bg-calm-tint p-2"
    >
      {shown.map((personId) => (
        <PersonAvatar key={personId} person={people.get(personId)} size="sm" />
      ))}
      <Text
        variant="label"
        tone="calm"
        className="shrink px-2"
      >{`With ${listNames(names, others.length)}`}</Text>
    </View>
  );
}

type Props = { timer: Timer; session: FocusSession; notice: ReactNode };

export function RunningSession({ timer, session, notice }: Props) {
  const { commitment } = useLinkedCommitment(session.commitmentId);

  async function endEarly() {
    const confirmed = await askToConfirm({
      title: 'End this session early?',
      message: 'It will be marked abandoned, and won’t count as proof.',
      confirmLabel: 'End session',
      cancelLabel: 'Keep going',
      destructive: true,
    });
    if (confirmed) await timer.abandon();
  }

  const footer = (
    <>
      <LeavingNote pinned />
      <Button variant="neutral" label="End early" onPress={endEarly} />
    </>
  );

  return (
    <Page title="Focus" centered footer={footer}>
      {notice}
      <LiveDial session={session} />
      <View className="gap-1 px-4 pt-2">
        <Text variant="label" tone="calm" className="text-center">
          {commitment ? 'Focusing on' : 'Focusing for'}
        </Text>
        <Text variant="title" className="text-center">
          {commitment?.title ?? `${session.plannedMinutes} minutes`}
        </Text>
      </View>
      {session.shownOn !== undefined && <Company commitmentId={session.shownOn} />}
    </Page>
  );
}
