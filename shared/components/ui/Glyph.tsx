import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '@/assets/glyphs.json';

export const Glyph = createIconSet(glyphs, 'glyphs', require('../../../assets/glyphs.ttf'));
// Otherwise every icon of the first screen asks for the font by itself, and draws twice.
Glyph.loadFont().catch(() => undefined);
