import { Button } from '@/shared/components/ui/Button';
import { Notice } from '@/shared/components/ui/Notice';

type Props = {
  label: string;
  busy: boolean;
  /** Why the last try failed, where no field is to blame. */
  failure: string | undefined;
  onPress(): void;
};

export function SubmitButton({ label, failure, ...button }: Props) {
  return (
    <>
      {failure !== undefined && <Notice tone="failed" message={failure} />}
      <Button label={failure ? 'Try again' : label} {...button} />
    </>
  );
}
