import { Button } from '@/shared/components/ui/Button';
import { Callout } from '@/shared/components/ui/Callout';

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
      {failure !== undefined && <Callout tone="failed" message={failure} />}
      <Button label={failure ? 'Try again' : label} {...button} />
    </>
  );
}
