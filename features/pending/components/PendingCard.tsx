import { useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { type Intent, photoOf } from '@/domain/actions';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useDayAndTime } from '@/shared/hooks/useDayAndTime';
import { useSync } from '@/shared/hooks/useMember';
import { useWaitingActions } from '@/shared/hooks/useQueue';
import type { Progress } from '@/shared/sync/queue/openAttempts';
import { isWaiting, type QueuedAction } from '@/shared/sync/queue/queuedAction';

import { dependentsOf, withoutPhoto } from '../services/remedies';
import { ActionCard, SavePhotoButton } from './ActionCard';

function TimeLimit({ action }: { action: QueuedAction }) {
  const { queue, overlay } = useSync();
  const dayAndTime = useDayAndTime();
  const actions = useStore(queue.store, (state) => state.actions);
  const commitments = useStore(overlay, ({ expected }) => expected.commitments);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The limit follows the queue and its commitments.
  const limit = useMemo(() => queue.syncBy(action), [queue, action, actions, commitments]);
  const passed = useClock((now) => limit !== null && now >= limit);
  if (limit === null) return null;
  return (
    <Text variant="caption" tone={passed ? 'failed' : 'flame'} className="font-semibold">
      {`${passed ? 'Had to' : 'Must'} sync by: ${dayAndTime(limit)}`}
    </Text>
  );
}

function costOfDiscarding({ kind }: Intent, hasDependents: boolean) {
  if (kind === 'complete') return 'The commitment will be open again, or failed if its deadline has passed.';
  return hasDependents
    ? 'The commitment will be gone, with all that you have done to it since.'
    : 'It will be undone on this device, and not sent again.';
}

/** The ways out for an action that is not getting through. */
function Remedies({ action }: { action: QueuedAction }) {
  const { queue, memberId } = useSync();
  const dependents = dependentsOf(action, useWaitingActions(), memberId);
  const photo = photoOf(action);
  const lighter = withoutPhoto(action);

  async function discard() {
    const confirmed = await askToConfirm({
      title: 'Discard this action?',
      message: costOfDiscarding(action, dependents.length > 0),
      confirmLabel: 'Discard',
      cancelLabel: 'Keep trying',
      destructive: true,
    });
    if (!confirmed) return;
    const waits = queue.store.getState().actions.some((other) => other.id === action.id && isWaiting(other));
    if (!waits) return showToast('It reached the server in the meantime, so nothing was discarded.');
    await queue.discard(...[action, ...dependents].map(({ id }) => id));
  }

  async function sendInstead(replacement: Intent) {
    const confirmed = await askToConfirm({
      title: 'Send it without its photo?',
      message: 'The photo is then deleted. Save it first if you want to keep it.',
      confirmLabel: 'Send',
    });
    if (confirmed) await queue.replace(action.id, replacement);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        label="Retry"
        icon="refresh"
        onPress={() => queue.retry(action.id)}
        className={photo ? 'w-full' : 'grow'}
      />
      {lighter && (
        <Button
          compact
          variant="secondary"
          label="Send without photo"
          onPress={() => sendInstead(lighter)}
          className="w-full"
        />
      )}
      {photo && <SavePhotoButton photo={photo} />}
      <Button compact variant="danger" label="Discard" onPress={discard} className="grow" />
    </View>
  );
}

function problemOf({ problem, stage }: Partial<Progress>) {
  if (problem)
    return problem.step === 'upload' ? `The photo wasn’t uploaded. ${problem.message}` : problem.message;
  return stage === 'uploading' || stage === 'needsPhoto'
    ? 'The photo is taking a long time to upload.'
    : undefined;
}

/** `trouble` is left out where no remedy would help, as when the device is offline. */
export function PendingCard({ action, trouble }: { action: QueuedAction; trouble?: 'slow' | 'failing' }) {
  const progress = useStore(useSync().queue.progress, (all) => all[action.id]);
  const problem = trouble && problemOf(progress ?? {});

  return (
    <ActionCard action={action} problem={problem} detail={<TimeLimit action={action} />}>
      {problem !== undefined && <Remedies action={action} />}
    </ActionCard>
  );
}
