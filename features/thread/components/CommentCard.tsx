import { View } from 'react-native';

import { SafetyMenu } from '@/features/safety/lazy';
import { askToConfirm } from '@/shared/components/feedback/confirm';
import { Card } from '@/shared/components/ui/Card';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';
import { useMember } from '@/shared/hooks/useMember';

import type { ShownComment } from '../hooks/useComments';
import { Byline } from './Byline';

type Props = { comment: ShownComment; onDelete(commentId: string): void };

export function CommentCard({ comment, onDelete }: Props) {
  const { id: commentId, commitmentId, userId, body, createdAt, waiting } = comment;
  const own = useMember().id === userId;

  async function askToDelete() {
    const confirmed = await askToConfirm({
      title: 'Delete this comment?',
      message: 'It is removed for everyone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (confirmed) onDelete(commentId);
  }

  return (
    <Card role="article" className="pb-3 pl-3 pr-1 pt-2">
      <View className="flex-row items-center justify-between">
        <Byline personId={userId} at={createdAt} size="sm" note={waiting ? 'Not sent yet' : undefined} />
        {own && <IconButton icon="trash-outline" label="Delete comment" tone="quiet" onPress={askToDelete} />}
        <SafetyMenu personId={userId} target={{ kind: 'comment', commitmentId, commentId }} />
      </View>
      <Text selectable tone={waiting ? 'quiet' : 'ink'} className="pl-11 pr-3">
        {body}
      </Text>
    </Card>
  );
}
