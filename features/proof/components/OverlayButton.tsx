import { Icon, type IconName } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';

type Props = { icon: IconName; label: string; onPress(): void; className?: string };

/** A round button that can be seen on any picture. */
export function OverlayButton({ icon, label, onPress, className = '' }: Props) {
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full border border-white/25 bg-black/60 ${className}`}
    >
      <Icon name={icon} color="white" />
    </Tappable>
  );
}
