import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, type Ref, useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { Page } from '@/shared/components/ui/Page';
import { PageList } from '@/shared/components/ui/PageList';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { usePeople } from '@/shared/hooks/usePeople';

import { type ShownComment, useComments } from '../hooks/useComments';
import { useIsThreadOpen } from '../hooks/useIsThreadOpen';
import { reactorsSeenBy } from '../services/reactions';
import { CommentCard } from './CommentCard';
import { Composer } from './Composer';
import { MuteButton } from './MuteButton';
import { ReactionPills } from './ReactionPills';
import { Reactors } from './Reactors';

const ReactionsCard = memo(function ReactionsCard({ commitment }: { commitment: Commitment }) {
  const reactors = reactorsSeenBy(useMember().access, commitment.reactions);
  const isOpen = useIsThreadOpen(commitment);
  if (!isOpen && reactors.length === 0) return null;

  return (
    <Card role="group" aria-label="Reactions" className="py-2">
      <ReactionPills commitment={commitment} />
      {reactors.length > 0 && <Reactors reactors={reactors} />}
    </Card>
  );
});

type Props = {
  commitment: Commitment;
  onServer: boolean;
  title: string;
  actions?: ReactNode;
  /** The comment to open on. */
  commentId?: string;
  composerRef?: Ref<TextInput>;
  children: ReactNode;
};

/** A page of `children`, then the commitment's reactions and comments, with the composer in the footer. */
export function ThreadPage({
  commitment,
  onServer,
  title,
  actions,
  commentId,
  composerRef,
  children,
}: Props) {
  const { comments, status, retry, hasMore, loadingMore, loadMore, add, remove } = useComments(
    commitment,
    onServer,
  );
  usePeople(comments.map(({ userId }) => userId));

  const isOpen = useIsThreadOpen(commitment);
  const list = useRef<FlashListRef<ShownComment>>(null);
  const justSentId = useRef<string>(null);
  useEffect(() => {
    if (!comments.some(({ id }) => id === justSentId.current)) return;
    justSentId.current = null;
    list.current?.scrollToEnd();
  }, [comments]);

  const [drawn, setDrawn] = useState(false);
  const reachedId = useRef<string>(undefined);
  const liesFurtherBack = hasMore && Object.hasOwn(commitment.commentAuthors ?? {}, commentId ?? '');
  useEffect(() => {
    if (!drawn || reachedId.current === commentId) return;
    const index = comments.findIndex(({ id }) => id === commentId);
    if (index >= 0) {
      reachedId.current = commentId;
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    } else if (liesFurtherBack) loadMore();
  }, [drawn, commentId, comments, liesFurtherBack, loadMore]);

  const memberId = useMember().id;
  const { ownerId, visibility, commentAuthors = {} } = commitment;
  const talkers = [ownerId, ...Object.values(commentAuthors), ...comments.map(({ userId }) => userId)];
  const hearsOfComments = visibility !== 'private' && isOpen && talkers.includes(memberId);

  function send(id: string, body: string) {
    justSentId.current = id;
    return add(id, body);
  }

  return (
    <Page
      title={title}
      actions={actions}
      scroll={false}
      footer={
        <Composer
          commitmentId={commitment.id}
          isPrivate={commitment.visibility === 'private'}
          inputRef={composerRef}
          closed={!isOpen}
          onSend={send}
        />
      }
    >
      <PageList
        ref={list}
        data={comments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CommentCard
            comment={item}
            postOwnerId={ownerId}
            marked={item.id === commentId}
            onDelete={remove}
          />
        )}
        onLoad={() => setDrawn(true)}
        ListHeaderComponent={
          <View className="gap-4">
            {children}
            <ReactionsCard commitment={commitment} />
            <View className="-my-2 min-h-11 flex-row flex-wrap items-center justify-between">
              <SectionHeading title="Comments" />
              {hearsOfComments && <MuteButton commitment={commitment} />}
            </View>
            {status !== 'ready' && <NotReadyView status={status} retry={retry} />}
            {hasMore && (
              <Button
                compact
                variant="neutral"
                label="Show earlier comments"
                busy={loadingMore}
                onPress={loadMore}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          status === 'ready' && !hasMore ? (
            <Text tone="quiet">{isOpen ? 'No comments yet. Yours can be the first.' : 'No comments.'}</Text>
          ) : null
        }
      />
    </Page>
  );
}
