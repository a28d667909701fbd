import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { CODE_LENGTH, codeCheckSchema, codeField } from '@/domain/accounts/signIn';
import { Refusal } from '@/domain/input/refusals';
import { SECOND } from '@/domain/time';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { Text } from '@/shared/components/ui/Text';
import { useClock } from '@/shared/hooks/useClock';
import { clock } from '@/shared/services/clock/clock';
import { failureMessage } from '@/shared/services/failures';
import { zodResolver } from '@/shared/utils/zodResolver';

import { mailCodeTo, signInWithCode } from '../services/codes';
import { EntryHeading } from './EntryPage';
import { SubmitButton } from './SubmitButton';

/** Mail takes a moment, and an address gets only five codes an hour. */
const WAIT_SECONDS = 30;

function ResendButton({ email, onMailed }: { email: string; onMailed(): void }) {
  const [mailedAt, setMailedAt] = useState(clock.now);
  const [busy, setBusy] = useState(false);
  const secondsLeft = useClock((now) => Math.max(0, WAIT_SECONDS - Math.trunc((now - mailedAt) / SECOND)));

  async function resend() {
    setBusy(true);
    try {
      await mailCodeTo(email);
      setMailedAt(clock.now());
      onMailed();
      showToast('A new code is on its way.', 'success');
    } catch (error) {
      showToast(failureMessage(error), 'error');
    }
    setBusy(false);
  }

  return (
    <Button
      compact
      variant="quiet"
      label={secondsLeft > 0 ? `Resend in ${secondsLeft} s` : 'Resend code'}
      disabled={secondsLeft > 0}
      busy={busy}
      onPress={resend}
    />
  );
}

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
