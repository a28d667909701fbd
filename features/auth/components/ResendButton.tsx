import { useState } from 'react';

import { SECOND } from '@/domain/time';
import { clock, useClock } from '@/shared/clock/clock';
import { Button } from '@/shared/components/ui/Button';
import { showToast } from '@/shared/feedback/toast';
import { failureMessage } from '@/shared/sync/failures';

import { mailCodeTo } from '../services/codes';

/** Mail takes a moment, and an address gets only five codes an hour. */
const WAIT_SECONDS = 30;

export function ResendButton({ email, onMailed }: { email: string; onMailed(): void }) {
  const [mailedAt, setMailedAt] = useState(clock.now);
  const [busy, setBusy] = useState(false);
  const secondsLeft = useClock((now) => Math.max(0, WAIT_SECONDS - Math.trunc((now - mailedAt) / SECOND)));

  async function resend() {
    setBusy(true);
    try {
      await mailCodeTo(email);
      setMailedAt(clock.now());
      onMailed();
      showToast('A new code is on its way.', 'success');
    } catch (error) {
      showToast(failureMessage(error), 'error');
    }
    setBusy(false);
  }

  return (
    <Button
      compact
      variant="quiet"
      label={secondsLeft > 0 ? `Resend in ${secondsLeft} s` : 'Resend code'}
      disabled={secondsLeft > 0}
      busy={busy}
      onPress={resend}
    />
  );
}
