import { QueryClientProvider, skipToken, useQuery } from '@tanstack/react-query';
import { useController, useForm, useWatch } from 'react-hook-form';

import { TEXT_LIMITS } from '@/domain/input/limits';
import { Refusal, refusalMessage } from '@/domain/input/refusals';
import { filterWords, wordsRefusal } from '@/domain/input/wordFilter';
import { newMemberSchema } from '@/domain/social/people';
import { ZonePickerRow } from '@/features/settings/lazy';
import { Button } from '@/shared/components/ui/Button';
import { Field } from '@/shared/components/ui/Field';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { Icon } from '@/shared/components/ui/Icon';
import { RowGroup } from '@/shared/components/ui/RowGroup';
import { Spinner } from '@/shared/components/ui/Spinner';
import { useTypedHandle } from '@/shared/hooks/useTypedHandle';
import { failureMessage } from '@/shared/services/failures';
import { sendCommand } from '@/shared/services/firebase/callServer';
import { useSession } from '@/shared/session/sessionStore';
import { signOut } from '@/shared/session/signIn';
import { deviceZone } from '@/shared/utils/deviceZone';
import { queryKeys } from '@/shared/utils/queryKeys';
import { zodResolver } from '@/shared/utils/zodResolver';

import { useSuggestedHandle } from '../hooks/useSuggestedHandle';
import { EntryHeading, EntryPage } from './EntryPage';
import { SubmitButton } from './SubmitButton';

/** Advice only, and silent when the check fails: onboarding itself decides who gets a handle. */
function useHandleCheck(typed: string) {
  const { handle, settled, flaw } = useTypedHandle(typed);
  const { data, isPending } = useQuery({
    queryKey: queryKeys.handleCheck(handle),
    queryFn: handle && settled ? () => sendCommand('checkHandle', { handle }) : skipToken,
    gcTime: 0,
  });
  const taken = data?.available === false ? refusalMessage('handle-taken') : undefined;
  const refused = wordsRefusal(typed)?.message;

  return {
    checking: handle !== undefined && isPending,
    freeHandle: data?.available && !refused ? handle : undefined,
    // Every handle starts out too short.
    problem: flaw && flaw.code !== 'too_small' ? flaw.message : (taken ?? (settled ? refused : undefined)),
  };
}

function NewMemberForm() {
  const { control, handleSubmit, setError, setFocus, setValue, formState } = useForm({
    resolver: zodResolver(newMemberSchema.superRefine(filterWords('displayName', 'handle'))),
    defaultValues: { displayName: '', handle: '', timezone: deviceZone() ?? 'UTC' },
  });
  const { isSubmitting, isSubmitSuccessful, errors } = formState;
  const { field: zone } = useController({ control, name: 'timezone' });
  const [typedName, typedHandle] = useWatch({ control, name: ['displayName', 'handle'] });
  const { checking, freeHandle, problem } = useHandleCheck(typedHandle);
  useSuggestedHandle(typedName, typedHandle, (handle) =>
    setValue('handle', handle, { shouldValidate: true }),
  );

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

export function NewMemberScreen() {
  const queryClient = useSession(({ sync }) => sync?.cache.queryClient);
  if (!queryClient) return null;

  return (
    <EntryPage
      title="Set up your profile"
      beneath={
        <Button compact variant="quiet" label="Sign out" onPress={signOut} className="-mt-3 self-center" />
      }
    >
      <EntryHeading title="Set up your profile">This is how friends find you.</EntryHeading>
      <QueryClientProvider client={queryClient}>
        <NewMemberForm />
      </QueryClientProvider>
    </EntryPage>
  );
}
