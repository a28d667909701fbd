import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';

import { TEXT_LIMITS } from '@/domain/input/limits';
import { refusalMessage } from '@/domain/input/refusals';
import { wordsRefusal } from '@/domain/input/wordFilter';
import { commentField } from '@/domain/social/thread';
import { Callout } from '@/shared/components/ui/Callout';
import { IconButton } from '@/shared/components/ui/IconButton';
import { TextField } from '@/shared/components/ui/TextField';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useDraft } from '@/shared/hooks/useDraft';
import { newId } from '@/shared/utils/newId';

type Props = {
  commitmentId: string;
  /** Nobody else reads the thread, so any words will do. */
  isPrivate?: boolean;
  inputRef?: Ref<TextInput>;
  /** The thread takes nothing new. A draft that was begun before stays, to be copied. */
  closed?: boolean;
  /** Resolves to whether the comment was stored. If it was not, the text stays. */
  onSend(id: string, body: string): Promise<boolean>;
};

const CLOSED = refusalMessage('thread-closed');

export function Composer({ commitmentId, isPrivate = false, inputRef, closed = false, onSend }: Props) {
  // A draft has one id, so a double tap makes one comment.
  const [draftId, setDraftId] = useState(newId);
  const [text, setText] = useDraft(`comment/${commitmentId}`, '');
  const written = text.trim() !== '';
  const { data: body, error } = commentField.safeParse(text);
  // Not while typing, as an innocent word can begin like a refused one.
  const [refused, setRefused] = useState<{ text: string; message: string }>();
  useDiscardGuard(written);

  async function send() {
    const refusal = !isPrivate && wordsRefusal(text);
    if (refusal) return setRefused({ text, message: refusal.message });
    if (body === undefined || !(await onSend(draftId, body))) return;
    setDraftId(newId());
    // Whatever was typed while it was being stored starts the next comment.
    setText((latest) => latest.replace(text, ''));
  }

  if (closed && !written) return <Callout pinned tone="quiet" icon="lock-closed-outline" message={CLOSED} />;
  const flaw = refused?.text === text ? refused : error?.issues[0];
  const problem = closed ? CLOSED : flaw?.message;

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
