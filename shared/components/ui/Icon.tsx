import { memo } from 'react';

import type glyphs from '@/assets/glyphs.json';
import { usePalette } from '@/shared/theme/palette';
import type { ColorToken } from '@/shared/theme/tokens';

import { Glyph } from './Glyph';

/** To use another of Ionicons' names, write it in the code and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

type Props = { name: IconName; size?: number; tone?: ColorToken; color?: string };

/** Decoration only: the control or text beside it carries the label. Holds its place while the font loads. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'ink', color }: Props) {
  const palette = usePalette();
  return <Glyph name={name} size={size} color={color ?? palette[tone]} />;
});
