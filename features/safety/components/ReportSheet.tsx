import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { type CommandInput, commandSchemas } from '@/domain/api/commands';
import { TEXT_LIMITS } from '@/domain/input/limits';
import { showToast } from '@/shared/components/feedback/toast';
import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { askToDiscard } from '@/shared/hooks/useDiscardGuard';
import { failureMessage } from '@/shared/services/failures';
import { sendCommand } from '@/shared/services/firebase/callServer';
import { newId } from '@/shared/utils/newId';
import { zodResolver } from '@/shared/utils/zodResolver';

type Report = CommandInput<'report'>;

const complaintSchema = commandSchemas.report.pick({ reason: true, details: true });

const REASONS: { value: Report['reason']; label: string }[] = [
  { value: 'harassment', label: 'Harassment' },
  { value: 'inappropriate', label: 'Inappropriate content' },
  { value: 'childSafety', label: 'A child is at risk' },
  { value: 'spam', label: 'Spam' },
  { value: 'other', label: 'Something else' },
];

type Props = { target: Report['target']; name: string; onClose(): void };

export function ReportSheet({ target, name, onClose }: Props) {
  // One id for every try, so a report whose reply was lost is not filed twice.
  const [reportId] = useState(newId);
  const { control, handleSubmit, getValues, setError, formState } = useForm({
    resolver: zodResolver(complaintSchema),
    defaultValues: { details: '' },
  });
  const failure = formState.errors.root?.message;

  const send = handleSubmit(async (complaint) => {
    try {
      await sendCommand('report', { reportId, target, ...complaint });
      onClose();
      showToast('Report sent. Thank you for telling us.', 'success');
    } catch (error) {
      setError('root', { message: failureMessage(error) });
    }
  });

  async function close() {
    if (!getValues('details').trim() || (await askToDiscard())) onClose();
  }

  return (
    <Sheet visible title={`Report this ${target.kind}`} onClose={close}>
      <Text tone="quiet">{`It goes to the people who run Upheld. ${name} isn’t told who sent it.`}</Text>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <ChipRow
            label="Reason"
            fill
            options={REASONS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error && 'Choose a reason.'}
          />
        )}
      />
      <FormTextField
        control={control}
        name="details"
        label="Details"
        placeholder="Optional: what happened?"
        multiline
        limit={TEXT_LIMITS.reportDetails}
      />
      {failure !== undefined && <Callout tone="failed" message={failure} />}
      <Button label="Send report" busy={formState.isSubmitting} onPress={send} />
    </Sheet>
  );
}
