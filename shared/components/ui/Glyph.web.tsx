import glyphs from '@/assets/glyphs.json';

// The browser loads the font by itself. Expo's font loader would add 10 KB to the first download.
document.fonts.add(
  new FontFace('glyphs', `url("${require('../../../assets/glyphs.ttf')}")`, { display: 'block' }),
);

type Props = { name: keyof typeof glyphs; size: number; color: string };

export const Glyph = ({ name, size, color }: Props) => (
  <span style={{ font: `${size}px glyphs`, color, userSelect: 'none', WebkitUserSelect: 'none' }}>
    {String.fromCodePoint(glyphs[name])}
  </span>
);
