import { Button } from '@/shared/components/ui/Button';

export type ProviderButtonProps = { busy: boolean; disabled: boolean; onPress(): void };

export const AppleButton = (props: ProviderButtonProps) => (
  <Button label="Continue with Apple" icon="logo-apple" variant="neutral" {...props} />
);
