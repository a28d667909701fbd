import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { TEXT_LIMITS } from '@/domain/input/limits';
import { filterWords } from '@/domain/input/wordFilter';
import { displayNameField } from '@/domain/social/people';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Sheet } from '@/shared/components/ui/Sheet';
import { askToDiscard } from '@/shared/hooks/useDiscardGuard';
import { useMember } from '@/shared/hooks/useMember';
import { useEnqueue } from '@/shared/hooks/useQueue';
import { zodResolver } from '@/shared/utils/zodResolver';

const resolver = zodResolver(
  z.object({ displayName: displayNameField }).superRefine(filterWords('displayName')),
);

function RenameSheet({ onClose }: { onClose(): void }) {
  const { displayName } = useMember().profile;
  const enqueue = useEnqueue();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { displayName },
  });
  const { isDirty, isSubmitting } = formState;

  const save = handleSubmit(async (payload) => {
    if (!isDirty || (await enqueue({ kind: 'rename', payload }))) onClose();
    else setError('displayName', { message: 'This device couldn’t save your name.' });
  });

  async function dismiss() {
    if (!isDirty || (await askToDiscard())) onClose();
  }

  return (
    <Sheet visible title="Your name" onClose={dismiss}>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Shown beside your handle."
        limit={TEXT_LIMITS.displayName}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <Button label="Save" busy={isSubmitting} onPress={save} />
    </Sheet>
  );
}

export function RenameButton() {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <IconButton icon="create-outline" tone="quiet" label="Edit name" onPress={() => setEditing(true)} />
      {editing && <RenameSheet onClose={() => setEditing(false)} />}
    </>
  );
}
