import { memo, type ReactNode, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';

import type { Commitment } from '@/domain/commitments/commitment';
import { Card } from '@/shared/components/ui/Card';
import { Page } from '@/shared/components/ui/Page';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';

import { useIsThreadOpen } from '../hooks/useIsThreadOpen';
import { reactorsSeenBy } from '../services/reactions';
import { CommentList, type CommentListProps } from './CommentList';
import { Composer } from './Composer';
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

type Props = CommentListProps & { title: string; actions?: ReactNode; composerRef?: Ref<TextInput> };

/** A page of `children`, then the commitment's reactions and comments, with the composer in the footer. */
export function ThreadPage({ title, actions, composerRef, children, ...thread }: Props) {
  const { commitment } = thread;
  const isOpen = useIsThreadOpen(commitment);
  const enqueue = useEnqueue();
  const [sentId, setSentId] = useState<string>();

  function send(commentId: string, body: string) {
    setSentId(commentId);
    return enqueue({ kind: 'comment', payload: { post: commitment, commentId, body } });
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
      <CommentList {...thread} sentId={sentId}>
        {children}
        <ReactionsCard commitment={commitment} />
      </CommentList>
    </Page>
  );
}
