import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TINT_CLASS } from '@/shared/theme/tones';
import { initialsOf } from '@/shared/utils/format/initials';

import { Icon } from './Icon';
import { Text } from './Text';

const DIAMETERS = { xs: 24, sm: 32, md: 44, lg: 64, xl: 96 };
const TONES = ['flame', 'calm', 'done'] as const;

export type DiscSize = keyof typeof DIAMETERS;

type Props = {
  name: string;
  size?: DiscSize;
  /** A picture that fills the disc, over the initials. */
  children?: ReactNode;
  className?: string;
};

function toneOf(name: string) {
  const sum = Array.from(name).reduce((total, character) => total + character.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'flame';
}

/** Hidden from screen readers: the name belongs beside it, or on the control around it. */
export function InitialsDisc({ name, size = 'md', children, className = '' }: Props) {
  const diameter = DIAMETERS[size];
  const initials = initialsOf(name);
  const tone = initials ? toneOf(name) : 'quiet';

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${TINT_CLASS[tone]} ${className}`}
      style={{ width: diameter, height: diameter }}
    >
      {initials ? (
        <Text
          variant="strong"
          tone={tone}
          allowFontScaling={false}
          style={{ fontSize: diameter * 0.38, lineHeight: diameter * 0.6 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={diameter / 2} tone={tone} />
      )}
      {children}
    </View>
  );
}
