import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { useCramped } from './useCramped';

const VARIANTS = {
  primary: { fill: 'bg-flame', tone: 'on-flame' },
  calm: { fill: 'bg-calm', tone: 'on-flame' },
  secondary: { fill: 'border border-flame/20 bg-flame-tint', tone: 'flame' },
  neutral: { fill: 'border border-edge/50 bg-card', tone: 'ink' },
  quiet: { fill: '', tone: 'flame' },
  danger: { fill: 'border border-failed/20 bg-failed-tint', tone: 'failed' },
} as const;

const DISABLED = { fill: 'bg-quiet-tint', tone: 'quiet' } as const;
const DISABLED_QUIET = { fill: '', tone: 'quiet' } as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, which should contain the label. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  busy = false,
  disabled = false,
  accessibilityLabel,
  className = '',
}: Props) {
  const showsIcon = !useCramped() && icon !== undefined;
  const disabledLook = variant === 'quiet' ? DISABLED_QUIET : DISABLED;
  const { fill, tone } = disabled && !busy ? disabledLook : VARIANTS[variant];
  const size = compact ? 'min-h-11 gap-1.5 rounded-[14px] px-4' : 'min-h-[52px] gap-2 rounded-2xl px-5';

  return (
    <Tappable
      aria-label={accessibilityLabel}
      aria-busy={busy}
      caption={label}
      disabled={disabled || busy}
      onPress={onPress}
      className={`max-w-full flex-row items-center justify-center py-2 ${size} ${fill} ${className}`}
    >
      {busy ? (
        <Spinner tone={tone} />
      ) : (
        showsIcon && <Icon name={icon} size={compact ? 18 : 20} tone={tone} />
      )}
      <Text
        variant={compact ? 'label' : 'strong'}
        tone={tone}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Tappable>
  );
}
