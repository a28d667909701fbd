import { replaceEqualDeep } from '@tanstack/react-query';
import { router } from 'expo-router';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { CompletionPost } from '@/features/proof/lazy';
import { SafetyMenu } from '@/features/safety/lazy';
import { Byline, ReactionPills } from '@/features/thread/lazy';
import { Card } from '@/shared/components/ui/Card';
import { Icon } from '@/shared/components/ui/Icon';
import { Tag } from '@/shared/components/ui/Tag';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';
import { useCramped } from '@/shared/components/ui/useCramped';
import { useGroups } from '@/shared/hooks/useGroups';
import { useMember } from '@/shared/hooks/useMember';
import { plural } from '@/shared/utils/format/words';

type Props = { commitment: Commitment; hideGroup?: boolean };

/** A commitment is a new object after a new post shifts its list, and while an action on it is pending. */
const sameContent = (before: Props, after: Props) => replaceEqualDeep(before, after) === before;

/** A commitment that was kept or missed, as a post in a feed. */
export const OutcomeCard = memo(function OutcomeCard({ commitment, hideGroup = false }: Props) {
  const { id, ownerId, groupId, title, state, deadline, resolvedAt, commentCount } = commitment;
  const own = useMember().id === ownerId;
  const group = useGroups().docs.find((known) => known.id === groupId);
  const cramped = useCramped();
  const open = () => router.navigate(`/commitments/${id}`);

  return (
    <Card role="article" aria-label={title} className="px-4 pb-2 pt-3">
      <View className="-mr-2 flex-row items-center justify-between">
        <Byline personId={ownerId} at={resolvedAt ?? deadline} note={hideGroup ? undefined : group?.name} />
        <SafetyMenu personId={ownerId} target={{ kind: 'post', commitmentId: id }} />
      </View>

      <Tappable
        role="link"
        onPress={open}
        className={`min-h-11 items-start rounded-xl pb-2 pt-3 ${cramped ? 'gap-2' : 'flex-row gap-3'}`}
      >
        <Text variant="strong" className={`text-[18px] leading-[24px] ${cramped ? 'w-full' : 'flex-1'}`}>
          {title}
        </Text>
        {state === 'done' ? (
          <Tag tone="done" icon="checkmark" label="Done" />
        ) : (
          <Tag tone="failed" icon="close" label="Failed" />
        )}
      </Tappable>

      {/* A wider target for the title's link. Not around a photo, whose viewer's taps would bubble up to it. */}
      <Pressable accessible={false} tabIndex={-1} onPress={commitment.completion?.photo ? undefined : open}>
        {state === 'done' ? (
          <CompletionPost commitment={commitment} />
        ) : (
          <Text tone="quiet">
            {`The deadline passed. ${own ? 'The next one is a fresh start.' : 'A kind word helps.'}`}
          </Text>
        )}
      </Pressable>

      <View className="-mr-2 pt-2">
        <ReactionPills commitment={commitment}>
          <Tappable
            aria-label={commentCount > 0 ? plural(commentCount, 'comment') : 'Add a comment'}
            onPress={open}
            className="ml-auto min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-0.5"
          >
            <Icon name="chatbubble-outline" size={20} tone="quiet" />
            {commentCount > 0 && (
              <Text variant="label" tone="quiet">
                {commentCount}
              </Text>
            )}
          </Tappable>
        </ReactionPills>
      </View>
    </Card>
  );
}, sameContent);
