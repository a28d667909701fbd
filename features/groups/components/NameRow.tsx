import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { Group } from '@/domain/groups/group';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { Row } from '@/shared/components/ui/Row';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Sheet } from '@/shared/components/ui/Sheet';
import { askToDiscard } from '@/shared/hooks/useDiscardGuard';
import { failureMessage } from '@/shared/services/failures';
import { sendCommand } from '@/shared/services/firebase/callServer';

import { useNameForm } from '../hooks/useNameForm';

function NameSheet({ group, onClose }: { group: Group; onClose(): void }) {
  const { field, handleSubmit, isDirty } = useNameForm(group.name);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (name: string) => sendCommand('renameGroup', { groupId: group.id, name }),
    onSuccess: onClose,
  });
  const save = handleSubmit(({ name }) => (isDirty ? mutate(name) : onClose()));

  async function dismiss() {
    if (!isDirty || (await askToDiscard())) onClose();
  }

  return (
    <Sheet visible title="Rename the group" onClose={dismiss}>
      <FormTextField
        {...field}
        autoFocus
        error={error ? failureMessage(error) : undefined}
        onSubmitEditing={() => save()}
      />
      <Button label="Save" busy={isPending} onPress={save} />
    </Sheet>
  );
}

export function NameRow({ group }: { group: Group }) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <RowGroup>
        <Row icon="create-outline" title="Rename" subtitle={group.name} onPress={() => setEditing(true)} />
      </RowGroup>
      {editing && <NameSheet group={group} onClose={() => setEditing(false)} />}
    </>
  );
}
