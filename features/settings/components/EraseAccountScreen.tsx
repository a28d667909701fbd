import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Refusal, refusalMessage } from '@/domain/input/refusals';
import { cleanHandle } from '@/domain/social/people';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { Page } from '@/shared/components/ui/Page';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Text } from '@/shared/components/ui/Text';
import { TextField } from '@/shared/components/ui/TextField';
import { useMember } from '@/shared/hooks/useMember';
import { failureMessage } from '@/shared/services/failures';
import { sendCommand } from '@/shared/services/firebase/callServer';
import { endSession } from '@/shared/session/lifecycle';

async function eraseAccount(memberId: string, handle: string) {
  try {
    await sendCommand('deleteAccount', { handle });
  } catch (error) {
    // An earlier try went through, and its reply was lost.
    const alreadyGone = error instanceof Refusal && error.code === 'no-account';
    if (!alreadyGone) throw error;
  }
  await endSession(memberId, 'deleted');
}

export function EraseAccountScreen() {
  const { id, profile } = useMember();
  const [typed, setTyped] = useState('');
  const handle = cleanHandle(typed);
  // After a lost reply, the second try finds out what became of the first.
  const { mutate, isPending, error } = useMutation({ mutationFn: () => eraseAccount(id, handle), retry: 1 });

  return (
    <Page
      title="Delete my account"
      footer={
        <>
          {error && <Callout pinned tone="failed" message={failureMessage(error)} />}
          <Button
            variant="danger"
            icon="trash-outline"
            label="Delete for good"
            disabled={handle !== profile.handle}
            busy={isPending}
            onPress={mutate}
          />
        </>
      }
    >
      <Text>This can’t be undone. To keep a copy, go back and choose Export my data first.</Text>
      <RowGroup>
        <Row
          icon="flame-outline"
          tone="quiet"
          title="Your history is erased"
          subtitle="Commitments, photos, streak, comments and reactions, within 30 days."
        />
        <Row
          icon="people-outline"
          tone="quiet"
          title="You leave peers and groups"
          subtitle="Your profile goes at once, and your handle is free for others."
        />
        <Row
          icon="phone-portrait-outline"
          tone="quiet"
          title="Every device is signed out"
          subtitle="Signing in again starts a new, empty account."
        />
      </RowGroup>
      <TextField
        label={`Type your handle to confirm: @${profile.handle}`}
        error={profile.handle.startsWith(handle) ? undefined : refusalMessage('handle-mismatch')}
        prefix="@"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disabled={isPending}
      />
    </Page>
  );
}
