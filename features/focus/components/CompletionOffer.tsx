import { router, useNavigation } from 'expo-router';

import type { Commitment } from '@/domain/commitment';
import type { FocusSession } from '@/domain/focus';
import { useClock } from '@/shared/clock/clock';
import { Button } from '@/shared/components/ui/Button';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { formatCountdown } from '@/shared/format/durations';

import { EndedPage } from './EndedPage';

type Props = { session: FocusSession; commitment: Commitment; onAgain(): void };

/** The end of a finished session whose commitment is still open. */
export function CompletionOffer({ session, commitment: { id, title, deadline }, onAgain }: Props) {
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
      <Button variant="quiet" label="Start another" onPress={onAgain} />
    </>
  );

  return (
    <EndedPage
      session={session}
      message="That’s your proof. Mark it done, with a photo if you like."
      footer={footer}
    >
      <RowGroup>
        <Row icon="link-outline" tone="calm" title={title} subtitle={timeLeft} />
      </RowGroup>
    </EndedPage>
  );
}
