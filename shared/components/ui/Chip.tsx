import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts and holds no choice. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  tone?: 'flame' | 'calm';
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
};

const SELECTED = { flame: 'border-flame bg-flame-tint', calm: 'border-calm bg-calm-tint' };

export function Chip({
  label,
  onPress,
  selected,
  role = 'checkbox',
  icon,
  tone = 'flame',
  disabled = false,
  accessibilityLabel,
  className = '',
}: Props) {
  const look = selected ? SELECTED[tone] : 'border-line bg-card';
  return (
    <Tappable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border-[1.5px] px-3.5 py-1 ${look} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? tone : 'quiet'} />}
      <Text variant="label" tone={selected ? tone : 'ink'} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
