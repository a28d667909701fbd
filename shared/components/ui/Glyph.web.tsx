import glyphs from '@/assets/glyphs.json';

import type { GlyphProps } from './Glyph';

// The browser loads the font by itself. Expo's font loader would add 10 KB to the first download.
document.fonts.add(
  new FontFace('glyphs', `url("${require('../../../assets/glyphs.ttf')}")`, { display: 'block' }),
);

export const Glyph = ({ name, size, color }: GlyphProps) => (
  <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
    {String.fromCodePoint(glyphs[name])}
  </span>
);
