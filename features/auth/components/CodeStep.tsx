import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Refusal } from '@/domain/refusals';
import { CODE_LENGTH, codeCheckSchema, codeField } from '@/domain/signIn';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { Text } from '@/shared/components/ui/Text';
import { failureMessage } from '@/shared/sync/failures';

import { signInWithCode } from '../services/codes';
import { EntryHeading } from './EntryPage';
import { ResendButton } from './ResendButton';
import { SubmitButton } from './SubmitButton';

type Props = { email: string; onChangeAddress(): void };

export function CodeStep({ email, onChangeAddress }: Props) {
  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: zodResolver(codeCheckSchema),
    defaultValues: { email, code: '' },
  });
  const { isSubmitting, errors } = formState;

  const submit = handleSubmit(({ code }) =>
    signInWithCode(email, code).catch((error: unknown) =>
      setError(error instanceof Refusal ? 'code' : 'root', { message: failureMessage(error) }),
    ),
  );

  // Five wrong codes lock the address, so one code must not be sent twice at once.
  const submitIfIdle = () => void (isSubmitting || submit());

  const wholeCode = codeField.safeParse(useWatch({ control, name: 'code' })).data;
  const onWholeCode = useEffectEvent(submitIfIdle);
  useEffect(() => {
    if (wholeCode) onWholeCode();
  }, [wholeCode]);

  return (
    <>
      <EntryHeading title="Check your mail">
        {'We sent a code to\n'}
        <Text variant="strong">{email}</Text>
      </EntryHeading>
      <FormTextField
        control={control}
        name="code"
        label={`${CODE_LENGTH}-digit code`}
        hint="It works for 10 minutes."
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        inputClassName="text-center text-[24px] font-bold tracking-[8px]"
        onSubmitEditing={submitIfIdle}
      />
      <SubmitButton label="Sign in" busy={isSubmitting} failure={errors.root?.message} onPress={submit} />
      <View className="-mx-4 -my-2 flex-row flex-wrap justify-between">
        <Button compact variant="quiet" label="Change address" onPress={onChangeAddress} />
        <ResendButton email={email} onMailed={() => reset()} />
      </View>
    </>
  );
}
