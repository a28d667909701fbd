import { useForm } from 'react-hook-form';

import { CODE_LENGTH, codeRequestSchema } from '@/domain/accounts/signIn';
import { Refusal } from '@/domain/input/refusals';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { failureMessage } from '@/shared/services/failures';
import { zodResolver } from '@/shared/utils/zodResolver';

import { mailCodeTo } from '../services/codes';
import { EntryHeading } from './EntryPage';
import { ProviderButtons } from './ProviderButtons';
import { SubmitButton } from './SubmitButton';

type Props = {
  /** Where a code has gone already, or ''. */
  mailedTo: string;
  onMailed(email: string): void;
};

export function AddressStep({ mailedTo, onMailed }: Props) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: mailedTo },
  });
  const { isSubmitting, errors } = formState;

  const submit = handleSubmit(async ({ email }) => {
    try {
      await mailCodeTo(email);
      onMailed(email);
    } catch (error) {
      const blamesAddress = error instanceof Refusal && error.code !== 'mail-failed';
      setError(blamesAddress ? 'email' : 'root', { message: failureMessage(error) });
    }
  });

  return (
    <>
      <EntryHeading title="Sign in or join">We’ll mail you a {CODE_LENGTH}-digit code.</EntryHeading>
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={mailedTo !== ''}
        enterKeyHint="send"
        onSubmitEditing={isSubmitting ? undefined : () => submit()}
      />
      <SubmitButton label="Send code" busy={isSubmitting} failure={errors.root?.message} onPress={submit} />
      {mailedTo !== '' && (
        <Button
          compact
          variant="quiet"
          label="Back to the code"
          onPress={() => onMailed(mailedTo)}
          className="-my-2 self-center"
        />
      )}
      <ProviderButtons />
    </>
  );
}
