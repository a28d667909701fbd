import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { type CommandInput, commandSchemas } from '@/domain/commands';
import { TEXT_LIMITS } from '@/domain/limits';
import { Button } from '@/shared/components/ui/Button';
import { ChipRow } from '@/shared/components/ui/ChipRow';
import { FormTextField } from '@/shared/components/ui/FormTextField';
import { Notice } from '@/shared/components/ui/Notice';
import { Sheet } from '@/shared/components/ui/Sheet';
import { Text } from '@/shared/components/ui/Text';
import { newId } from '@/shared/device/newId';
import { showToast } from '@/shared/feedback/toast';
import { sendCommand } from '@/shared/firebase/callServer';
import { failureMessage } from '@/shared/sync/failures';
import { askToDiscard } from '@/shared/navigation/useDiscardGuard';

type Report = CommandInput<'report'>;

const complaintSchema = commandSchemas.report.pick({ reason: true, details: true });

const REASONS: { value: Report['reason']; label: string }[] = [
  { value: 'harassment', label: 'Harassment' },
  { value: 'inappropriate', label: 'Inappropriate content' },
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
      {failure !== undefined && <Notice tone="failed" message={failure} />}
      <Button label="Send report" busy={formState.isSubmitting} onPress={send} />
    </Sheet>
  );
}
