import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  label: string;
  onPress: () => void;
  selected: boolean;
  icon?: IconName;
  tone?: 'flame' | 'calm';
  disabled?: boolean;
  className?: string;
};

const SELECTED = { flame: 'border-flame bg-flame-tint', calm: 'border-calm bg-calm-tint' };

/** One choice of a ChipRow. */
export function Chip({
  label,
  onPress,
  selected,
  icon,
  tone = 'flame',
  disabled = false,
  className = '',
}: Props) {
  const look = selected ? SELECTED[tone] : 'border-line bg-card';
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-[1.5px] px-3.5 py-1 ${look} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? tone : 'quiet'} />}
      <Text variant="label" tone={selected ? tone : 'ink'} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
