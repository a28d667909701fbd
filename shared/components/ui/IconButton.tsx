import { memo } from 'react';

import type { ColorToken } from '@/shared/theme/tokens';

import { CountDot, labelWithCount } from './CountDot';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = { plain: '', card: 'border border-line bg-card', primary: 'bg-flame' };

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  tone?: ColorToken;
  badge?: number;
  disabled?: boolean;
  className?: string;
};

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = variant === 'primary' ? 'on-flame' : 'ink',
  badge,
  disabled = false,
  className = '',
}: Props) {
  return (
    <Tappable
      aria-label={labelWithCount(label, badge)}
      disabled={disabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${VARIANTS[variant]} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      <Icon name={icon} tone={tone} />
      <CountDot count={badge} className="absolute -right-0.5 -top-0.5" />
    </Tappable>
  );
});
