import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { isolate } from '@/domain/input/text';
import type { Comment } from '@/domain/social/thread';
import { describeWeek, STATE_NAMES, StateMark } from '@/features/commitments';
import { CompletionPost } from '@/features/proof/lazy';
import { SafetyMenu } from '@/features/safety/lazy';
import {
  Byline,
  ReactionPills,
  useByline,
  useIsThreadOpen,
  useLatestComment,
  useOpenThread,
} from '@/features/thread/lazy';
import { PersonAvatar } from '@/shared/components/photos/PersonAvatar';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { Tag } from '@/shared/components/ui/Tag';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useCramped } from '@/shared/components/ui/useCramped';
import { useTapGuard } from '@/shared/components/ui/useTapGuard';
import { useGroupName } from '@/shared/hooks/useGroups';
import { useMember } from '@/shared/hooks/useMember';
import { nameOf, usePerson } from '@/shared/hooks/usePeople';
import { plural } from '@/shared/utils/format/words';

type PartProps = { commitment: Commitment; open(): void };

type HeadProps = PartProps & { byline: Parameters<typeof useByline>[0] };

const PostMenu = ({ commitment: { id, ownerId } }: { commitment: Commitment }) => (
  <SafetyMenu personId={ownerId} target={{ kind: 'post', commitmentId: id }} />
);

/** After a weekly target's title. */
function WeekNote({ commitment: { week } }: { commitment: Commitment }) {
  const { today } = useMember();
  return week && <Text tone="quiet" className="font-normal">{` · ${describeWeek(week, today)}`}</Text>;
}

function FullHead({ commitment, byline, open }: HeadProps) {
  const cramped = useCramped();
  return (
    <>
      <View className="-mr-2 flex-row items-center justify-between pt-1">
        <Byline {...byline} />
        <PostMenu commitment={commitment} />
      </View>
      <Tappable
        role="link"
        onPress={open}
        className={`min-h-11 items-start rounded-xl pb-1 pt-3 ${cramped ? 'gap-2' : 'flex-row gap-3'}`}
      >
        <Text variant="strong" className={`text-[18px] leading-[24px] ${cramped ? 'w-full' : 'flex-1'}`}>
          {commitment.title}
          <WeekNote commitment={commitment} />
        </Text>
        {commitment.state === 'done' ? (
          <Tag tone="done" icon="checkmark" label={STATE_NAMES.done} />
        ) : (
          <Tag tone="failed" icon="close" label={STATE_NAMES.failed} />
        )}
      </Tappable>
    </>
  );
}

/** For a post with no photo or caption, so that a day of routines doesn't bury the rest. */
function CompactHead({ commitment, byline, open }: HeadProps) {
  const { title, state } = commitment;
  const { person, name, when, openPerson } = useByline(byline);
  return (
    <View className="-mr-2 flex-row items-center">
      <Tappable
        role="link"
        aria-label={name}
        onPress={openPerson}
        className="mr-2 h-11 w-11 justify-center rounded-xl"
      >
        <PersonAvatar person={person} size="sm" />
        <View className="absolute bottom-0 right-1 rounded-full bg-card p-0.5">
          <StateMark state={state} size={18} />
        </View>
      </Tappable>
      <Tappable role="link" onPress={open} className="min-h-11 flex-1 justify-center rounded-xl">
        <Text variant="strong">
          {title}
          <WeekNote commitment={commitment} />
        </Text>
        <Text variant="caption" tone="quiet" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          <Text variant="label" tone={state === 'done' ? 'done' : 'failed'} maxFontSizeMultiplier={1.4}>
            {STATE_NAMES[state]}
          </Text>
          {` · ${name} · ${when}`}
        </Text>
      </Tappable>
      <PostMenu commitment={commitment} />
    </View>
  );
}

function CommentLine({ comment: { userId, body } }: { comment: Comment }) {
  const own = useMember().id === userId;
  const author = usePerson(userId);
  return (
    <Text variant="caption" numberOfLines={2} leftToRight>
      <Text variant="label">{own ? 'You' : nameOf(author)} </Text>
      {/* A deleted account's comments take a moment to be purged. */}
      {author !== null && isolate(body)}
    </Text>
  );
}

/** It holds the comment's place while that loads. */
const LatestComment = memo(function LatestComment({ comment, open }: { comment?: Comment; open(): void }) {
  return (
    <Tappable onPress={open} className="my-1 min-h-11 justify-center rounded-2xl bg-page px-3 py-0.5">
      {comment ? (
        <CommentLine comment={comment} />
      ) : (
        <Text variant="caption" tone="quiet">
          See the comments
        </Text>
      )}
    </Tappable>
  );
});

type ButtonProps = { label: string; count: number | undefined; open(): void };

const CommentsButton = memo(function CommentsButton({ label, count, open }: ButtonProps) {
  return (
    <Tappable
      aria-label={label}
      onPress={open}
      className="ml-auto min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-0.5"
    >
      <Icon name="chatbubble-outline" size={20} tone="quiet" />
      {Boolean(count) && (
        <Text variant="label" tone="quiet">
          {count}
        </Text>
      )}
    </Tappable>
  );
});

/** The latest comment, the reactions and the count. */
function Responses({ commitment, open }: PartProps) {
  const { count, latest } = useLatestComment(commitment);
  const counted = count ? plural(count, 'comment') : undefined;
  const takesFirst = useIsThreadOpen(commitment) && count === 0;

  return (
    <>
      {counted !== undefined && <LatestComment comment={latest} open={open} />}
      <ReactionPills commitment={commitment} className="-mr-2.5">
        <CommentsButton
          label={counted ?? (takesFirst ? 'Add a comment' : 'Comments')}
          count={count}
          open={open}
        />
      </ReactionPills>
    </>
  );
}

type Props = { commitment: Commitment; hideGroup?: boolean };

/** A commitment is a new object as a pending action on it gives way to the server's copy. */
const sameContent = (before: Props, after: Props) => replaceEqualDeep(before, after) === before;

/** A commitment that was kept or missed, as a post in a feed. */
export const OutcomeCard = memo(function OutcomeCard({ commitment, hideGroup = false }: Props) {
  const { id, ownerId, groupId, title, deadline, resolvedAt, completion } = commitment;
  const groupName = useGroupName(groupId);
  const byline = { personId: ownerId, at: resolvedAt ?? deadline, note: hideGroup ? undefined : groupName };
  const open = useOpenThread(commitment);
  const pressBody = useTapGuard(open, id);
  const Head = completion?.photo || completion?.caption ? FullHead : CompactHead;
  const post = <CompletionPost commitment={commitment} className="pb-1.5 pt-1" />;

  return (
    <Card role="article" aria-label={title} className="px-4 pb-1.5 pt-2">
      <Head {...{ commitment, byline, open }} />
      {/* A wider target for the title's link. Not around a photo, whose viewer's taps would bubble up to it. */}
      {completion?.photo ? (
        post
      ) : (
        <Pressable accessible={false} tabIndex={-1} onPress={pressBody}>
          {post}
        </Pressable>
      )}
      <Responses commitment={commitment} open={open} />
    </Card>
  );
}, sameContent);
