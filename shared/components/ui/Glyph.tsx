import createIconSet from '@expo/vector-icons/createIconSet';
import { View } from 'react-native';

import glyphs from '@/assets/glyphs.json';

const IconSet = createIconSet(glyphs, 'glyphs', require('../../../assets/glyphs.ttf'));
// Otherwise every icon of the first screen asks for the font by itself, and draws twice.
IconSet.loadFont().catch(() => undefined);

export type GlyphProps = { name: keyof typeof glyphs; size: number; color: string };

export const Glyph = ({ size, ...glyph }: GlyphProps) => (
  <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
    <IconSet size={size} {...glyph} />
  </View>
);
