import { View, type ViewProps } from 'react-native';

import { RESTING_SHADOW } from '@/shared/theme/shadows';

import { Tappable } from './Tappable';

type Props = ViewProps & {
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
};

export function Card({ onPress, className = '', style, ...props }: Props) {
  const look = { className: `surface ${className}`, style: [RESTING_SHADOW, style] };
  return onPress ? <Tappable onPress={onPress} {...look} {...props} /> : <View {...look} {...props} />;
}
