import { View } from 'react-native';

import { isActivityEvent, type Notice, placeOf } from '@/domain/social/notices';
import type { Profile } from '@/domain/social/people';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Card } from '@/shared/components/ui/Card';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf } from '@/shared/hooks/usePeople';
import { formatAgo } from '@/shared/utils/format/dates';

import { describeEvent } from '../services/describeEvent';
import { openPlace } from '../services/openPlace';

const ICONS: Record<Notice['kind'], IconName> = {
  reaction: 'heart-outline',
  comment: 'chatbubble-outline',
  reply: 'chatbubble-outline',
  nudge: 'hand-right-outline',
  kept: 'checkmark-outline',
  deleted: 'trash-outline',
  thinkingOfYou: 'heart-outline',
  peerRequest: 'person-add-outline',
  peerAccepted: 'checkmark-outline',
  groupInvite: 'people-outline',
  groupChange: 'people-outline',
  morning: 'sunny-outline',
  deadline: 'alarm-outline',
  inactivity: 'leaf-outline',
};

type Props = { notice: Notice; actor: Profile | null | undefined; isNew: boolean };

export function NoticeCard({ notice, actor, isNew }: Props) {
  const { zone } = useMember();
  const ago = useClock((now) => formatAgo(notice.createdAt, now, zone));
  const { deed, detail } = isActivityEvent(notice)
    ? describeEvent(notice)
    : { deed: notice.title, detail: notice.body };

  return (
    <Card onPress={() => openPlace(placeOf(notice))} className="flex-row items-start gap-3 py-3">
      {isActivityEvent(notice) ? (
        <View aria-hidden>
          <PersonAvatar person={actor} />
          <View className="absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-card bg-flame">
            <Icon name={ICONS[notice.kind]} size={11} tone="on-flame" />
          </View>
        </View>
      ) : (
        <IconTile icon={ICONS[notice.kind]} tone="quiet" size={44} />
      )}
      <View className="flex-1 gap-0.5">
        <Text leftToRight>
          {isActivityEvent(notice) && <Text variant="strong">{nameOf(actor)} </Text>}
          {deed}
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={2}>
          {detail}
        </Text>
        <Text variant="fine" tone={isNew ? 'flame' : 'quiet'}>
          {isNew ? `New · ${ago}` : ago}
        </Text>
      </View>
      {isNew && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-flame" />}
    </Card>
  );
}
