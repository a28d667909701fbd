import { View } from 'react-native';

import { type Action, type PendingAction, photoOf } from '@/domain/actions';
import { Button } from '@/shared/components/ui/Button';
import { askToConfirm } from '@/shared/feedback/confirm';
import { showToast } from '@/shared/feedback/toast';
import { queuedPhotos } from '@/shared/media/queuedPhotos';
import { useWaitingActions } from '@/shared/queue/useQueue';
import { services } from '@/shared/services/current';
import { useSync } from '@/shared/session/MemberProvider';

import { dependentsOf, withoutPhoto } from '../services/remedies';

function costOfDiscarding({ kind }: Action, hasDependents: boolean) {
  if (kind === 'complete') return 'The commitment will be open again, or failed if its deadline has passed.';
  return hasDependents
    ? 'The commitment will be gone, with all that you have done to it since.'
    : 'It will be undone on this device, and not sent again.';
}

/** The ways out for an action that keeps failing. */
export function Remedies({ action }: { action: PendingAction }) {
  const { queue } = useSync();
  const dependents = dependentsOf(action, useWaitingActions());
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
    const waits = queue.store.getState().actions.some(({ id, delivered }) => id === action.id && !delivered);
    if (!waits) return showToast('It reached the server in the meantime, so nothing was discarded.');
    // The head goes last, as the queue would otherwise start sending what is behind it.
    for (const { id } of [...dependents, action]) await queue.discard(id);
  }

  async function sendInstead(replacement: Action, photoKey: string) {
    await queue.replace(action.id, replacement);
    await queuedPhotos.release(photoKey).catch(services().crashes.report);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button compact label="Retry" icon="refresh" onPress={queue.sendNow} className="grow" />
      <Button compact variant="danger" label="Discard" onPress={discard} className="grow" />
      {photo && lighter && (
        <Button
          compact
          variant="neutral"
          label="Send without photo"
          onPress={() => sendInstead(lighter, photo.key)}
          className="w-full"
        />
      )}
    </View>
  );
}
