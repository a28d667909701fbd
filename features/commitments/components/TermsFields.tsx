import type { ReactNode } from 'react';

import { TEXT_LIMITS } from '@/domain/input/limits';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { SwitchRow } from '@/shared/components/ui/SwitchRow';
import type { TextFieldProps } from '@/shared/components/ui/TextField';

import { useBoundField } from '../hooks/useBoundField';
import type { DraftControl } from '../hooks/useDraftForm';

const AUDIENCES = [
  { value: 'peers', label: 'Peers', icon: 'people-outline' },
  { value: 'private', label: 'Private', icon: 'lock-closed-outline' },
] as const;

const AUDIENCE_HINTS = {
  peers: 'Your peers see it, and how it ends.',
  private: 'Only you see it. It still counts for your streak.',
};

export const NoteField = ({ control }: { control: DraftControl }) => (
  <FormTextField
    control={control}
    name="note"
    label="Note"
    placeholder="Optional: what counts as done?"
    limit={TEXT_LIMITS.note}
    multiline
    minLines={2}
  />
);

type Props = {
  control: DraftControl;
  autoFocus?: boolean;
  /** For a group's recurring commitment, which is always the group's to see. */
  hideVisibility?: boolean;
  /** For a form whose title does more than hold text. */
  titleProps?: Pick<TextFieldProps, 'hint' | 'enterKeyHint' | 'blurOnSubmit' | 'onSubmitEditing'>;
  /** The fields that say when it is due. */
  children: ReactNode;
};

export function TermsFields({ control, autoFocus, hideVisibility, titleProps, children }: Props) {
  const visibility = useBoundField(control, 'visibility');
  const proof = useBoundField(control, 'requiresProof');

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What will you do?"
        limit={TEXT_LIMITS.title}
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="done"
        {...titleProps}
      />
      {children}
      {!hideVisibility && (
        <ChipRow
          label="Visibility"
          options={AUDIENCES}
          hint={AUDIENCE_HINTS[visibility.value]}
          {...visibility}
        />
      )}
      <RowGroup>
        <SwitchRow
          icon="camera-outline"
          title="Requires proof"
          subtitle="A photo or a focus session"
          value={proof.value}
          onChange={proof.onChange}
        />
      </RowGroup>
      <NoteField control={control} />
    </>
  );
}
