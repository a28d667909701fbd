import { View } from 'react-native';

import { type FocusSession, sessionEnd } from '@/domain/commitments/focus';
import { MINUTE } from '@/domain/time';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Button } from '@/shared/components/ui/Button';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { formatTime } from '@/shared/utils/format/dates';
import { formatTimer } from '@/shared/utils/format/durations';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import { useTimeLeft } from '../hooks/useTimeLeft';
import type { Timer } from '../services/openTimer';
import { Dial } from './Dial';
import { LeavingNote } from './LeavingNote';

/** The one part of the screen that redraws every second. */
function LiveDial({ session }: { session: FocusSession }) {
  const timeLeft = useTimeLeft(session);
  return (
    <Dial
      large
      figure={formatTimer(timeLeft)}
      progress={1 - timeLeft / (session.plannedMinutes * MINUTE)}
      caption={`Ends at ${formatTime(sessionEnd(session), useMember().zone)}`}
    />
  );
}

export function RunningSession({ timer, session }: { timer: Timer; session: FocusSession }) {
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
      <LiveDial session={session} />
      <View className="gap-1 px-4 pt-2">
        <Text variant="label" tone="calm" className="text-center">
          {commitment ? 'Focusing on' : 'Focusing for'}
        </Text>
        <Text variant="title" className="text-center">
          {commitment?.title ?? `${session.plannedMinutes} minutes`}
        </Text>
      </View>
    </Page>
  );
}
