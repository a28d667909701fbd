import { useEffect } from 'react';

import type { FocusSession } from '@/domain/focus';
import { Button } from '@/shared/components/ui/Button';
import { goBack } from '@/shared/navigation/goBack';

import { useLinkedCommitment } from '../hooks/useLinkedCommitment';
import type { Timer } from '../services/openTimer';
import { CompletionOffer } from './CompletionOffer';
import { EndedPage } from './EndedPage';
import { SessionPhotoOffer } from './SessionPhotoOffer';

const CUT_SHORT = {
  interrupted: 'You were away for more than a minute, so this one doesn’t count.',
  abandoned: 'You ended it early, so this one doesn’t count.',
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
  return <CompletionOffer session={session} commitment={commitment} onAgain={onAgain} />;
}
