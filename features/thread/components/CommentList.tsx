import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { Button } from '@/shared/components/ui/Button';
import { NotReadyView } from '@/shared/components/ui/NotReadyView';
import { PageList } from '@/shared/components/ui/PageList';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';
import { usePeople } from '@/shared/hooks/usePeople';

import { type ShownComment, useComments } from '../hooks/useComments';
import { useIsThreadOpen } from '../hooks/useIsThreadOpen';
import { CommentCard } from './CommentCard';
import { MuteButton } from './MuteButton';

const idOf = ({ id }: ShownComment) => id;

export type CommentListProps = {
  commitment: Commitment;
  onServer: boolean;
  /** The comment to open on. */
  commentId?: string;
  /** What stands above the comments, and scrolls with them. */
  children: ReactNode;
};

type Props = CommentListProps & {
  /** The member's latest comment, which is brought into view. */
  sentId: string | undefined;
};

export function CommentList({ commitment, onServer, commentId, sentId, children }: Props) {
  const { comments, status, retry, hasMore, loadingMore, loadMore } = useComments(commitment, onServer);
  usePeople(comments.map(({ userId }) => userId));

  const list = useRef<FlashListRef<ShownComment>>(null);
  const hasSent = comments.some(({ id }) => id === sentId);
  useEffect(() => {
    if (hasSent) list.current?.scrollToEnd();
  }, [hasSent, sentId]);

  const [drawn, setDrawn] = useState(false);
  const reachedId = useRef<string>(undefined);
  const { ownerId, visibility, commentCount, commentAuthors = {} } = commitment;
  const liesFurtherBack = hasMore && Object.hasOwn(commentAuthors, commentId ?? '');
  useEffect(() => {
    if (!drawn || reachedId.current === commentId) return;
    const index = comments.findIndex(({ id }) => id === commentId);
    if (index >= 0) {
      reachedId.current = commentId;
      void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
    } else if (liesFurtherBack) loadMore();
  }, [drawn, commentId, comments, liesFurtherBack, loadMore]);

  const isOpen = useIsThreadOpen(commitment);
  const memberId = useMember().id;
  const talkers = [ownerId, ...Object.values(commentAuthors), ...comments.map(({ userId }) => userId)];
  const hearsOfComments = visibility !== 'private' && isOpen && talkers.includes(memberId);

  const renderComment = useCallback(
    ({ item }: { item: ShownComment }) => (
      <CommentCard comment={item} post={commitment} marked={item.id === commentId} />
    ),
    [commitment, commentId],
  );

  return (
    <PageList
      ref={list}
      data={comments}
      keyExtractor={idOf}
      renderItem={renderComment}
      loading={status === 'loading'}
      revealsNewItems={commentId === undefined}
      onLoad={() => setDrawn(true)}
      ListHeaderComponent={
        <View className="gap-4">
          {children}
          <View className="-my-2 min-h-11 flex-row flex-wrap items-center justify-between">
            <SectionHeading title="Comments" />
            {hearsOfComments && <MuteButton commitment={commitment} />}
          </View>
          {status !== 'ready' && <NotReadyView status={status} retry={retry} rows={commentCount} />}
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
  );
}
