import { router } from 'expo-router';
import { useEffect } from 'react';

import type { FocusSession } from '@/domain/focus';
import { Button } from '@/shared/components/ui/Button';
import { goBack } from '@/shared/navigation/goBack';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import type { Timer } from '../services/openTimer';
import { EndedPage } from './EndedPage';
import { SessionPhotoOffer } from './SessionPhotoOffer';

const CUT_SHORT = {
  interrupted: 'You were away for more than a minute, so this one doesn’t count as proof.',
  abandoned: 'You ended it early, so this one doesn’t count as proof.',
};

type Props = { timer: Timer; session: FocusSession; onAgain(): void };

export function EndedSession({ timer, session, onAgain }: Props) {
  const { id, state, commitmentId } = session;
  const { commitment, loading } = useLinkedCommitment(commitmentId);
  useEffect(() => () => void timer.dismiss(id), [timer, id]);

  if (state === 'interrupted' || state === 'abandoned') {
    const footer = (
      <>
        <Button variant="calm" icon="refresh" label="Start again" onPress={onAgain} />
        <Button variant="quiet" label="Not now" onPress={goBack} />
      </>
    );
    return <EndedPage session={session} message={CUT_SHORT[state]} footer={footer} />;
  }
  if (loading) return <EndedPage session={session} message="" footer={null} />;
  if (commitment?.state !== 'open') return <SessionPhotoOffer session={session} commitment={commitment} />;

  const footer = (
    <>
      <Button
        icon="checkmark"
        label="Complete commitment"
        onPress={() => router.dismissTo(`/commitments/${commitment.id}/complete`)}
      />
      <Button variant="quiet" label="Start another" onPress={onAgain} />
    </>
  );
  const message = `It counts as proof for “${commitment.title}”. Mark it done, with a photo if you like.`;
  return <EndedPage session={session} message={message} footer={footer} />;
}
