import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { photoOf } from '@/domain/actions';
import { ProofPhoto } from '@/features/proof/lazy';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useSync } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { useSaveOnce } from '@/shared/hooks/useSaveOnce';
import type { RefusedAction } from '@/shared/sync/queue/queuedAction';

import { describeAction } from '../services/describeAction';
import { couldWorkNow } from '../services/remedies';
import { ActionCard, SavePhotoButton } from './ActionCard';

async function copy(text: string) {
  if (await setStringAsync(text)) showToast('Copied.', 'success');
  else showToast('That couldn’t be copied. Select the text instead.', 'error');
}

const askToDismiss = (hasPhoto: boolean) =>
  askToConfirm({
    title: 'Dismiss this for good?',
    message: hasPhoto ? 'Its photo and any words go with it.' : 'What you wrote goes with it.',
    confirmLabel: 'Dismiss',
    cancelLabel: 'Keep',
    destructive: true,
  });

/** A refused action, with its words and photo. It stays until the member dismisses it. */
export function NotSentCard({ action }: { action: RefusedAction }) {
  const sync = useSync();
  const enqueue = useEnqueue();
  const text = (describeAction(action, sync).words ?? []).filter(Boolean).join('\n\n');
  const photo = photoOf(action);
  const mayWork = useClock(() => couldWorkNow(action, sync.queue));

  const { saveOnce: tryAgain } = useSaveOnce(async () => {
    const queued = await enqueue(action);
    if (queued) await sync.queue.discard(action.id);
    return queued;
  });

  async function dismiss() {
    if ((!text && !photo) || (await askToDismiss(photo !== null))) await sync.queue.discard(action.id);
  }

  return (
    <ActionCard action={action} problem={action.verdict.message}>
      {(text !== '' || photo) && (
        <View className="flex-row items-start gap-3 rounded-2xl bg-quiet-tint p-3">
          {photo && (
            <View className="w-[72px]">
              <ProofPhoto thumbnail photo={photo} label="Your photo" />
            </View>
          )}
          <Text selectable numberOfLines={12} className="flex-1">
            {text}
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {mayWork && (
          <Button
            compact
            icon="refresh"
            label="Try again"
            onPress={() => tryAgain(action)}
            className="grow"
          />
        )}
        {text !== '' && (
          <Button
            compact
            variant="neutral"
            icon="copy-outline"
            label="Copy text"
            onPress={() => copy(text)}
            className="grow"
          />
        )}
        {photo && <SavePhotoButton photo={photo} />}
        <Button compact variant="danger" label="Dismiss" onPress={dismiss} className="grow" />
      </View>
    </ActionCard>
  );
}
