import { useRoute } from 'expo-router/react-navigation';
import { type ReactNode, useRef } from 'react';
import { type FieldErrors, useFormState } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';

import { Button } from '@/shared/components/ui/Button';
import { Page } from '@/shared/components/ui/Page';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useFormDraft } from '@/shared/hooks/useDraft';
import { useSaveOnce } from '@/shared/hooks/useSaveOnce';

import type { DraftForm } from '../hooks/useDraftForm';
import type { CheckedDraft, Draft } from '../services/draft';

type Props = {
  title: string;
  form: DraftForm;
  /** Resolves to whether it was saved. */
  save(draft: CheckedDraft): Promise<boolean>;
  /** Where to go after saving, if not back. */
  moveOn?: () => void;
  disabled?: boolean;
  /** All that was entered has been saved, so the button only leaves. */
  finished?: boolean;
  children: ReactNode;
};

export function EditorPage({ title, form, save, moveOn, disabled, finished, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const route = useRoute();
  useFormDraft([route.name, ...Object.values(route.params ?? {}).sort()].join('/'), form);
  const leave = useDiscardGuard(useFormState({ control: form.control }).isDirty && !finished);
  const { saveOnce, saving } = useSaveOnce(async (draft: CheckedDraft) => {
    const saved = await save(draft);
    if (saved) leave(moveOn);
    return saved;
  });

  // A text field with an error takes the focus by itself. The other fields that can have one are at the top.
  function showErrors(errors: FieldErrors<Draft>) {
    if (errors.note) return;
    if (!errors.title) Keyboard.dismiss();
    scroller.current?.scrollTo({ y: 0 });
  }

  const submit = () => void form.handleSubmit(saveOnce, showErrors)();

  return (
    <Page
      title={title}
      header="close"
      scrollRef={scroller}
      footer={
        <Button
          label={finished ? 'Done' : 'Save'}
          busy={saving}
          disabled={disabled}
          onPress={finished ? () => leave(moveOn) : submit}
        />
      }
    >
      {children}
    </Page>
  );
}
