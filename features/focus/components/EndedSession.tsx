import { useMutation } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import type { FocusSession } from '@/domain/commitments/focus';
import { minutesFocused } from '@/domain/commitments/focusTimer';
import { quoted } from '@/domain/input/text';
import { PhotoField, usePhotoDraft } from '@/features/proof/lazy';
import { Button } from '@/shared/components/ui/Button';
import { Page } from '@/shared/components/ui/Page';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { formatCountdown } from '@/shared/utils/format/durations';
import { goBack } from '@/shared/utils/goBack';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import { takeBreak } from '../services/breaks';
import type { Timer } from '../services/openTimer';
import { Dial } from './Dial';
import { STATE_LOOKS } from './stateLooks';

/** `notice` goes above the dial. */
type Shown = { session: FocusSession; notice: ReactNode };

type EndedPageProps = Shown & { message: string; footer: ReactNode; children?: ReactNode };

/** How far a session got, and what that means. */
function EndedPage({ session, notice, message, footer, children }: EndedPageProps) {
  const { state, plannedMinutes } = session;
  const minutes = minutesFocused(session);
  return (
    <Page title="Focus" centered footer={footer}>
      {notice}
      <Dial
        figure={String(minutes)}
        caption={state === 'finished' ? 'minutes' : `of ${plannedMinutes} minutes`}
        progress={minutes / plannedMinutes}
        tone={STATE_LOOKS[state].tone}
      />
      <View role="alert" className="gap-2 px-4 py-2">
        <Text variant="title" className="text-center">{`Session ${state}`}</Text>
        <Text tone="quiet" className="text-center web:text-balance">
          {message}
        </Text>
      </View>
      {children}
    </Page>
  );
}

/** `again` is the button that leads to the next session. */
type OfferProps = Shown & { again: ReactNode };

/** The end of a finished session whose commitment is still open. */
function CompletionOffer({
  commitment: { id, title, deadline },
  again,
  ...shown
}: OfferProps & { commitment: Commitment }) {
  const navigation = useNavigation();
  const timeLeft = useClock((now) => formatCountdown(deadline, now));

  function complete() {
    const beneath: { id?: string } | undefined = navigation.getState()?.routes.at(-2)?.params;
    // Going back keeps a caption that was already typed, and must not reuse another commitment's form.
    const go = beneath?.id === id ? router.dismissTo : router.replace;
    go(`/commitments/${id}/complete`);
  }

  const footer = (
    <>
      <Button icon="checkmark" label="Complete commitment" onPress={complete} />
      {again}
    </>
  );

  return (
    <EndedPage
      {...shown}
      message="That’s your proof. Mark it done, with a photo if you like."
      footer={footer}
    >
      <RowGroup>
        <Row icon="link-outline" tone="calm" title={title} subtitle={timeLeft} />
      </RowGroup>
    </EndedPage>
  );
}

const OFFER = 'Add a photo of what you got done, if you like. Only you will see it.';

/** The end of a finished session that has no open commitment to complete. */
function SessionPhotoOffer({ commitment, again, ...shown }: OfferProps & { commitment?: Commitment }) {
  const draft = usePhotoDraft(`session/${shown.session.id}`);
  const enqueue = useEnqueue();
  const leave = useDiscardGuard(draft.hasPhoto);
  const save = useMutation({
    mutationFn: () =>
      draft.queueWith(
        async (photo) =>
          !photo || enqueue({ kind: 'sessionPhoto', payload: { sessionId: shown.session.id, photo } }),
      ),
    onSuccess: (saved) => saved && leave(),
  });

  return (
    <EndedPage
      {...shown}
      message={
        commitment?.state === 'failed'
          ? `The deadline of ${quoted(commitment.title)} has passed. ${OFFER}`
          : OFFER
      }
      footer={
        <>
          <Button
            label={draft.hasPhoto ? 'Save photo' : 'Done'}
            busy={save.isPending}
            disabled={draft.busy}
            onPress={save.mutate}
          />
          {!draft.hasPhoto && again}
        </>
      }
    >
      <PhotoField draft={draft} />
    </EndedPage>
  );
}

const CUT_SHORT = {
  interrupted: 'You were away for more than a minute, so this one doesn’t count.',
  abandoned: 'You ended it early, so this one doesn’t count.',
};

const TAKEN_OVER = 'You started a session on another device, so this one doesn’t count.';

type Props = Shown & {
  timer: Timer;
  takenOver?: boolean;
  /** The member came to focus on something else, so a break before the same again is not offered. */
  movingOn: boolean;
  onAgain(): void;
};

export function EndedSession({ timer, takenOver, movingOn, onAgain, ...shown }: Props) {
  const { id, state, commitmentId } = shown.session;
  const { commitment, loading } = useLinkedCommitment(commitmentId);
  useEffect(() => () => void timer.dismiss(id), [timer, id]);

  if (state === 'interrupted' || state === 'abandoned') {
    const footer = (
      <>
        <Button
          variant="calm"
          icon="refresh"
          label={movingOn ? 'Start another' : 'Start again'}
          onPress={onAgain}
        />
        <Button variant="quiet" label="Not now" onPress={goBack} />
      </>
    );
    return <EndedPage {...shown} message={takenOver ? TAKEN_OVER : CUT_SHORT[state]} footer={footer} />;
  }
  if (loading) return <EndedPage {...shown} message="" footer={null} />;

  const again = movingOn ? (
    <Button variant="neutral" label="Start another" onPress={onAgain} />
  ) : (
    <Button
      variant="neutral"
      icon="cafe-outline"
      label="Break, then again"
      onPress={() => takeBreak(timer)}
    />
  );
  if (commitment?.state !== 'open')
    return <SessionPhotoOffer {...shown} commitment={commitment} again={again} />;
  return <CompletionOffer {...shown} commitment={commitment} again={again} />;
}
