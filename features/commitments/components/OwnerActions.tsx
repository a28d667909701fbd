import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { isKeptOn } from '@/domain/commitments/week';
import { refusalMessage } from '@/domain/input/refusals';
import { useIsThreadOpen } from '@/features/thread/lazy';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { Text } from '@/shared/components/ui/Text';
import { useMember, useSync } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';

import { completionDraftName } from '../services/draft';
import { StartFocusButton } from './StartFocusButton';

type Props = { commitment: Commitment; onExplain(): void };

const complete = (id: string) => router.navigate(`/commitments/${id}/complete`);

const CommitAgainButton = ({ id, variant }: { id: string; variant: 'primary' | 'secondary' }) => (
  <Button
    label="Commit again"
    icon="refresh"
    variant={variant}
    onPress={() => router.navigate(`/commitments/new?from=${id}`)}
  />
);

function WhileOpen({ commitment }: Props) {
  const { today } = useMember();
  if (isKeptOn(commitment, today))
    return <Callout tone="done" icon="checkmark" message={refusalMessage('day-counted')} />;
  return (
    <View className="gap-2">
      <Button label="Complete" icon="checkmark" onPress={() => complete(commitment.id)} />
      <StartFocusButton commitmentId={commitment.id} />
    </View>
  );
}

function OnceMissed({ commitment, onExplain }: Props) {
  const takesComments = useIsThreadOpen(commitment);
  return (
    <View className="gap-2">
      <CommitAgainButton id={commitment.id} variant="primary" />
      {takesComments && (
        <Button label="Say what happened" icon="chatbubble-outline" variant="secondary" onPress={onExplain} />
      )}
      <View className="-mb-2 flex-row items-center pl-1">
        <Text variant="caption" tone="quiet" className="flex-1">
          {refusalMessage('deadline-passed')}
        </Text>
        <Button
          compact
          disabled
          variant="quiet"
          label="Complete"
          onPress={() => complete(commitment.id)}
          className="opacity-60"
        />
      </View>
    </View>
  );
}

function OnceKept({ commitment }: Props) {
  const { id, recurringId, completion } = commitment;
  const enqueue = useEnqueue();
  const photo = completion?.photo;
  if (recurringId !== null && !photo) return null;

  async function askToRemove(photoKey: string) {
    const confirmed = await askToConfirm({
      title: 'Remove this photo?',
      message:
        'It is deleted for everyone, for good. The commitment stays done, and says that its photo was removed.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (confirmed) await enqueue({ kind: 'removePhoto', payload: { post: commitment, photoKey } });
  }

  return (
    <View className="gap-2">
      {recurringId === null && <CommitAgainButton id={id} variant="secondary" />}
      {photo && (
        <Button
          compact
          variant="quiet"
          icon="trash-outline"
          label="Remove photo"
          onPress={() => askToRemove(photo.key)}
        />
      )}
    </View>
  );
}

/** Once there is an outcome, nothing else leads to the form that holds the draft. */
function LeftoverDraft({ id }: { id: string }) {
  const { drafts } = useSync();
  const [waiting, setWaiting] = useState(() => drafts.wasLeftOver(completionDraftName(id)));
  if (!waiting) return null;

  function open() {
    setWaiting(false);
    complete(id);
  }

  return (
    <Callout
      icon="create-outline"
      message="Upheld was closed before your photo or note was added."
      action={{ label: 'See the draft', onPress: open }}
    />
  );
}

const BY_STATE = { open: WhileOpen, failed: OnceMissed, done: OnceKept };

/** What a commitment's owner can do next. */
export function OwnerActions(props: Props) {
  const Actions = BY_STATE[props.commitment.state];
  return (
    <>
      {props.commitment.state !== 'open' && <LeftoverDraft id={props.commitment.id} />}
      <Actions {...props} />
    </>
  );
}
