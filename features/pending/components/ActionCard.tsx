import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Photo } from '@/domain/photo';
import { useClock } from '@/shared/clock/clock';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import { saveFile } from '@/shared/device/saveFile';
import { showToast } from '@/shared/feedback/toast';
import { formatAgo } from '@/shared/format/dates';
import { queuedPhotos } from '@/shared/media/queuedPhotos';
import { usePeople } from '@/shared/people/usePeople';
import type { QueuedAction } from '@/shared/queue/queuedAction';
import { services } from '@/shared/services/current';
import { useMember, useSync } from '@/shared/session/MemberProvider';
import { isExpected } from '@/shared/sync/failures';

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
