import { channelsOf, type ColorToken, PALETTES } from './tokens';

function luminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex)
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first: string, second: string) {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const ACCENTS = ['flame', 'calm', 'done', 'failed'] as const;
const TINTS = [...ACCENTS, 'quiet' as const].map((tone) => `${tone}-tint` as const);

describe.each(['light', 'dark'] as const)('the %s palette', (scheme) => {
  const pairsBelow = (least: number, inks: readonly ColorToken[], grounds: readonly ColorToken[]) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => contrast(PALETTES[scheme][ink], PALETTES[scheme][ground]) < least)
        .map((ground) => `${ink} on ${ground}`),
    );

  it('keeps every text colour readable on the page, a card and every tint', () => {
    expect(pairsBelow(4.5, ['ink', 'quiet', ...ACCENTS], ['page', 'card', ...TINTS])).toEqual([]);
  });

  it('keeps the text of filled buttons and toasts readable', () => {
    expect(pairsBelow(4.5, ['on-flame', 'card'], ['ink', ...ACCENTS])).toEqual([]);
  });

  it('outlines inputs clearly', () => {
    expect(pairsBelow(3, ['edge'], ['page', 'card'])).toEqual([]);
  });
});
