import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import type { FocusSession } from '@/domain/commitments/focus';
import { BREAK_LENGTH } from '@/domain/commitments/focusTimer';
import { quoted } from '@/domain/input/text';
import { usePushPermission } from '@/features/reminders/lazy';
import { Button } from '@/shared/components/ui/Button';
import { Page } from '@/shared/components/ui/Page';
import { Text } from '@/shared/components/ui/Text';
import { formatTimer } from '@/shared/utils/format/durations';
import { goBack } from '@/shared/utils/goBack';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import { linkTo, useStartSession } from '../hooks/useStartSession';
import { useTimeLeft } from '../hooks/useTimeLeft';
import { endBreak } from '../services/breaks';
import type { Rest, Timer } from '../services/openTimer';
import { Dial } from './Dial';
import { DeadlineWarning } from './SessionSetup';

function BreakDial({ endsAt }: Rest) {
  const timeLeft = useTimeLeft(endsAt - BREAK_LENGTH, endsAt);
  return (
    <Dial
      large
      tone="done"
      figure={formatTimer(timeLeft)}
      progress={1 - timeLeft / BREAK_LENGTH}
      caption="Break"
    />
  );
}

type Props = { timer: Timer; after: FocusSession; rest: Rest };

/** The five minutes between a finished session and another like it. */
export function BreakPage({ timer, after: { commitmentId, plannedMinutes }, rest }: Props) {
  const { commitment, loading } = useLinkedCommitment(commitmentId);
  const linked = commitment?.state === 'open' ? commitment : undefined;
  const starting = useMutation({ mutationFn: useStartSession(timer) });
  const ringing = usePushPermission() === 'granted' ? 'It rings' : 'If Upheld is still open, it rings';
  const next = `Next: ${plannedMinutes} minutes${linked ? ` on ${quoted(linked.title)}` : ''}.`;

  function stop() {
    goBack();
    void endBreak(timer);
  }

  const footer = (
    <>
      {linked && <DeadlineWarning commitment={linked} minutes={plannedMinutes} />}
      <Button
        variant={rest.over ? 'calm' : 'neutral'}
        icon="play"
        label={rest.over ? 'Start again' : 'Skip the break'}
        busy={loading || starting.isPending}
        onPress={() => starting.mutate({ ...linkTo(linked), plannedMinutes })}
      />
      <Button variant="quiet" label="Stop for now" onPress={stop} />
    </>
  );

  return (
    <Page title="Focus" centered footer={footer}>
      <BreakDial {...rest} />
      <View role="status" className="gap-2 px-4 py-2">
        <Text variant="title" className="text-center">
          {rest.over ? 'Your break is over' : 'Take five'}
        </Text>
        <Text tone="quiet" className="text-center web:text-balance">
          {rest.over ? next : `You’re free to leave. ${ringing} when the time is up.`}
        </Text>
      </View>
    </Page>
  );
}
