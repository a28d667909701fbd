import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Photo } from '@/domain/commitments/photo';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useMember, useSync } from '@/shared/hooks/useMember';
import { usePeople } from '@/shared/hooks/usePeople';
import { saveFile } from '@/shared/services/device/saveFile';
import { isExpected } from '@/shared/services/failures';
import { queuedPhotos } from '@/shared/services/media/queuedPhotos';
import { services } from '@/shared/services/registry';
import type { QueuedAction } from '@/shared/sync/queue/queuedAction';
import { formatAgo } from '@/shared/utils/format/dates';

import { describeAction } from '../services/describeAction';

type Props = {
  action: QueuedAction;
  /** What is wrong with it. */
  problem?: string;
  detail?: ReactNode;
  children?: ReactNode;
};

/** What a waiting action and a refused one have in common. */
export function ActionCard({ action, problem, detail, children }: Props) {
  const { zone } = useMember();
  const age = useClock((now) => formatAgo(action.madeAt, now, zone));
  // A post that is gone is named after its owner.
  const ownerId = 'post' in action.payload && action.payload.post.ownerId;
  usePeople(ownerId ? [ownerId] : []);
  const { icon, title } = describeAction(action, useSync());

  return (
    <Card role="article" aria-label={title} className="gap-3">
      <View className="flex-row gap-3">
        <IconTile icon={icon} tone={problem ? 'failed' : 'quiet'} />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={4}>
            {title}
          </Text>
          <Text variant="caption" tone="quiet">
            {age}
          </Text>
          {problem !== undefined && (
            <Text variant="caption" tone="failed" className="font-semibold">
              {problem}
            </Text>
          )}
          {detail}
        </View>
      </View>
      {children}
    </Card>
  );
}

async function savePhoto({ key }: Photo) {
  try {
    await saveFile(await queuedPhotos.uriOf(key), { name: 'upheld-photo.jpg', type: 'jpg' });
  } catch (error) {
    if (isExpected(error)) return showToast(error.message, 'error');
    services().crashes.report(error);
    showToast('The photo couldn’t be saved. Try again.', 'error');
  }
}

export const SavePhotoButton = ({ photo }: { photo: Photo }) => (
  <Button
    compact
    variant="neutral"
    icon="download-outline"
    label="Save photo"
    onPress={() => savePhoto(photo)}
    className="grow"
  />
);
