import { View } from 'react-native';

import { isolate, quoted } from '@/domain/input/text';
import { warningTitle } from '@/domain/reminders/words';
import {
  type ActivityEvent,
  isAccepted,
  isActivityEvent,
  type Notice,
  placeOf,
} from '@/domain/social/notices';
import { paths } from '@/domain/store/paths';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { AcceptOrDecline } from '@/shared/components/ui/AcceptOrDecline';
import { Card } from '@/shared/components/ui/Card';
import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { IconTile } from '@/shared/components/ui/IconTile';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { useCommand } from '@/shared/hooks/useCommand';
import { useCommitment } from '@/shared/hooks/useCommitments';
import { useDocument } from '@/shared/hooks/useList';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePeople } from '@/shared/hooks/usePeople';
import { formatAgo, formatTime } from '@/shared/utils/format/dates';
import { listNames } from '@/shared/utils/format/words';

import { describeEntry, type Entry } from '../services/entries';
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
  evening: 'moon-outline',
  deadline: 'alarm-outline',
  inactivity: 'leaf-outline',
};

const Detail = ({ children }: { children: string }) => (
  <Text variant="caption" tone="quiet">
    {children}
  </Text>
);

/** Read from the comment itself and never saved, so the words go when it does. */
function Excerpt({ commitmentId, commentId }: { commitmentId: string; commentId: string }) {
  const { doc, status } = useDocument(paths.comments(commitmentId).doc(commentId));
  if (!doc && status !== 'loading') return null;
  return (
    <Text variant="caption" numberOfLines={2}>
      {doc ? quoted(doc.body) : '…'}
    </Text>
  );
}

type OnOthersPost = Extract<ActivityEvent, { kind: 'reply' | 'kept' }>;

/** Someone else's title, and a comment beneath it, for as long as the member may see them. */
function OthersPost({ event, whileLoading }: { event: OnOthersPost; whileLoading: string }) {
  const { commitment, status } = useCommitment(event.commitmentId);
  if (!commitment)
    return <Detail>{status === 'ready' ? 'That post is no longer available.' : whileLoading}</Detail>;
  return (
    <>
      {event.kind === 'reply' && <Excerpt {...event} />}
      <Detail>{isolate(commitment.title)}</Detail>
    </>
  );
}

function Particulars({ notice, detail }: { notice: Notice; detail: string }) {
  if (notice.kind === 'reply' || notice.kind === 'kept')
    return <OthersPost event={notice} whileLoading={detail} />;
  return (
    <>
      {notice.kind === 'comment' && notice.commentId !== undefined && (
        <Excerpt commitmentId={notice.commitmentId} commentId={notice.commentId} />
      )}
      <Detail>{detail}</Detail>
    </>
  );
}

function Answers({ personId, name }: { personId: string; name: string }) {
  const answer = useCommand('answerRequest');
  const sending = answer.isPending ? answer.variables.accept : undefined;
  return (
    <View className="px-4 pb-4">
      <AcceptOrDecline
        compact
        {...{ name, sending }}
        onAnswer={(accept) => answer.mutate({ personId, accept })}
      />
    </View>
  );
}

export function NoticeCard({ entry }: { entry: Entry }) {
  const { latest: notice, isNew } = entry;
  const { zone, access } = useMember();
  const ago = useClock((now) => formatAgo(notice.createdAt, now, zone));
  const { actorIds, deed, detail } = describeEntry(entry);
  const namedIds = actorIds.length > 2 ? actorIds.slice(0, 1) : actorIds;
  const people = usePeople(namedIds);
  const names = listNames(
    namedIds.map((id) => nameOf(people.get(id))),
    actorIds.length,
  );
  // A stranger can take any name, so a request also shows their handle.
  const handle = notice.kind === 'peerRequest' && people.get(notice.actorId)?.handle;
  const accepted = isActivityEvent(notice) && isAccepted(notice, access);

  return (
    <Card className="p-0">
      <Tappable
        caption={notice.id}
        onPress={() => openPlace(placeOf(notice))}
        className="ring-inside flex-row items-start gap-3 rounded-card px-4 py-3"
      >
        {isActivityEvent(notice) ? (
          <View aria-hidden>
            <PersonAvatar person={people.get(notice.actorId)} />
            <View className="absolute -bottom-1 -right-1 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-card bg-flame">
              <Icon name={ICONS[notice.kind]} size={11} tone="on-flame" />
            </View>
          </View>
        ) : (
          <IconTile icon={ICONS[notice.kind]} tone="quiet" size={44} />
        )}
        <View className="flex-1 gap-0.5">
          <Text leftToRight>
            {actorIds.length > 0 && <Text variant="strong">{names} </Text>}
            {notice.kind === 'deadline' && notice.deadline
              ? warningTitle(formatTime(notice.deadline, zone))
              : deed}
          </Text>
          <Particulars notice={notice} detail={handle ? `@${handle} · ${isolate(detail)}` : detail} />
          <Text variant="fine" tone={isNew ? 'flame' : 'quiet'}>
            {[isNew && 'New', accepted && 'Accepted', ago].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {isNew && <View className="mt-1.5 h-2.5 w-2.5 rounded-full bg-flame" />}
      </Tappable>
      {notice.kind === 'peerRequest' && !accepted && (
        <Answers key={notice.id} personId={notice.actorId} name={names} />
      )}
    </Card>
  );
}
