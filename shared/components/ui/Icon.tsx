import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';

import glyphs from '@/assets/glyphs.json';
import { usePalette } from '@/shared/theme/palette';
import type { ColorToken } from '@/shared/theme/tokens';

/** To use another of Ionicons' names, write it in the code and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

const Glyph = createIconSet(glyphs, 'glyphs', require('../../../assets/glyphs.ttf'));
// Otherwise every icon of the first screen asks for the font by itself, and draws twice.
Glyph.loadFont().catch(() => undefined);

type Props = { name: IconName; size?: number; tone?: ColorToken; color?: string };

/** Decoration only: the control or text beside it carries the label. Holds its place while the font loads. */
export function Icon({ name, size = 22, tone = 'ink', color }: Props) {
  const palette = usePalette();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={color ?? palette[tone]} />
    </View>
  );
}
