import { View } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { SafetyMenu } from '@/features/safety/lazy';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import type { MenuAction } from '@/shared/components/ui/ActionMenu';
import { Card } from '@/shared/components/ui/Card';
import { IconButton } from '@/shared/components/ui/IconButton';
import { MemberText } from '@/shared/components/ui/MemberText';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';

import type { ShownComment } from '../hooks/useComments';
import { Byline } from './Byline';

type Props = {
  comment: ShownComment;
  post: Commitment;
  /** It is the one that the member came for. */
  marked: boolean;
};

export function CommentCard({ comment, post, marked }: Props) {
  const { id: commentId, commitmentId, userId, body, createdAt, waiting } = comment;
  const memberId = useMember().id;
  const enqueue = useEnqueue();

  async function askToDelete() {
    const confirmed = await askToConfirm({
      title: 'Delete this comment?',
      message: 'It is removed for everyone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) await enqueue({ kind: 'uncomment', payload: { post, commentId } });
  }

  const deletion: MenuAction = { label: 'Delete comment', icon: 'trash-outline', onPress: askToDelete };

  return (
    <Card role="article" className={`pb-3 pl-3 pr-1 pt-2 ${marked ? 'border-flame' : ''}`}>
      <View className="flex-row items-center justify-between">
        <Byline personId={userId} at={createdAt} size="sm" note={waiting ? 'Not sent yet' : undefined} />
        {memberId === userId && <IconButton {...deletion} tone="quiet" />}
        <SafetyMenu
          personId={userId}
          target={{ kind: 'comment', commitmentId, commentId }}
          actions={memberId === post.ownerId ? [deletion] : []}
        />
      </View>
      <MemberText selectable text={body} lines={8} tone={waiting ? 'quiet' : 'ink'} className="pl-11 pr-3" />
    </Card>
  );
}
