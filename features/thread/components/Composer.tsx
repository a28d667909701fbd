import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';

import { TEXT_LIMITS } from '@/domain/input/limits';
import { refusalMessage } from '@/domain/input/refusals';
import { commentField } from '@/domain/social/thread';
import { Callout } from '@/shared/components/ui/Callout';
import { IconButton } from '@/shared/components/ui/IconButton';
import { TextField } from '@/shared/components/ui/TextField';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useDraft } from '@/shared/hooks/useDraft';
import { newId } from '@/shared/utils/newId';

type Props = {
  commitmentId: string;
  inputRef?: Ref<TextInput>;
  /** The thread takes nothing new. A draft that was begun before stays, to be copied. */
  closed?: boolean;
  /** Resolves to whether the comment was stored. If it was not, the text stays. */
  onSend(id: string, body: string): Promise<boolean>;
};

const CLOSED = refusalMessage('thread-closed');

export function Composer({ commitmentId, inputRef, closed = false, onSend }: Props) {
  // A draft has one id, so a double tap makes one comment.
  const [draftId, setDraftId] = useState(newId);
  const [text, setText] = useDraft(`comment/${commitmentId}`, '');
  const written = text.trim() !== '';
  const { data: body, error } = commentField.safeParse(text);
  useDiscardGuard(written);

  async function send() {
    if (body === undefined || !(await onSend(draftId, body))) return;
    setDraftId(newId());
    // Whatever was typed while it was being stored starts the next comment.
    setText((latest) => latest.replace(text, ''));
  }

  if (closed && !written) return <Callout pinned tone="quiet" icon="lock-closed-outline" message={CLOSED} />;
  const problem = closed ? CLOSED : error?.issues[0]?.message;

  return (
    <TextField
      ref={inputRef}
      label="Comment"
      hideLabel
      placeholder="Add a comment"
      multiline
      minLines={1}
      limit={TEXT_LIMITS.comment}
      value={text}
      onChangeText={setText}
      error={written ? problem : undefined}
      suffix={
        <IconButton
          variant="primary"
          icon="arrow-up"
          label="Send comment"
          disabled={closed || body === undefined}
          onPress={send}
          className="-mr-3 mb-[3px] self-end"
        />
      }
    />
  );
}
