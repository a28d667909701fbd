import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useWatch } from 'react-hook-form';

import { TEXT_LIMITS } from '@/domain/limits';
import { newMemberSchema } from '@/domain/people';
import { Refusal } from '@/domain/refusals';
import { ZonePickerRow } from '@/features/timezone/components/ZonePickerRow';
import { Field } from '@/shared/components/ui/Field';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { Icon } from '@/shared/components/ui/Icon';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Spinner } from '@/shared/components/ui/Spinner';
import { deviceZone } from '@/shared/device/zone';
import { sendCommand } from '@/shared/firebase/callServer';
import { failureMessage } from '@/shared/sync/failures';

import { useHandleCheck } from '../hooks/useHandleCheck';
import { SubmitButton } from './SubmitButton';

export function NewMemberForm() {
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(newMemberSchema),
    defaultValues: { displayName: '', handle: '', timezone: deviceZone() ?? 'UTC' },
  });
  const { isSubmitting, isSubmitSuccessful, errors } = formState;
  const { field: zone } = useController({ control, name: 'timezone' });
  const { checking, freeHandle, problem } = useHandleCheck(useWatch({ control, name: 'handle' }));

  const submit = handleSubmit((member) =>
    sendCommand('onboard', member).catch((error: unknown) => {
      const taken = error instanceof Refusal && error.code === 'handle-taken';
      setError(taken ? 'handle' : 'root', { message: failureMessage(error) });
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        limit={TEXT_LIMITS.displayName}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('handle')}
      />
      <FormTextField
        control={control}
        name="handle"
        label="Handle"
        prefix="@"
        suffix={
          checking ? (
            <Spinner label="Checking" tone="quiet" />
          ) : (
            freeHandle !== undefined && !errors.handle && <Icon name="checkmark-circle" tone="done" />
          )
        }
        hint={`${freeHandle ? `@${freeHandle} is free.` : '3–20 characters: a–z, 0–9 and _.'} It can’t be changed later.`}
        error={problem}
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Field
        label="Timezone"
        hideLabel
        hint="Your day ends at midnight in this timezone."
        error={errors.timezone?.message}
      >
        <RowGroup className="rounded-2xl">
          <ZonePickerRow value={zone.value} onChange={zone.onChange} />
        </RowGroup>
      </Field>
      <SubmitButton
        label="Get started"
        // Home opens once the new account's documents have arrived.
        busy={isSubmitting || isSubmitSuccessful}
        failure={errors.root?.message}
        onPress={submit}
      />
    </>
  );
}
