// One visible character: a flag, or a code point with its accents, skin tone and joined emoji.
// Hermes has no Intl.Segmenter.
const FIRST_CHARACTER =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|.(?:[\u0300-\u036F]|\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}]|[\u{E0020}-\u{E007F}]|\u200D.)*)/u;

const hasCase = (character: string) => character.toLowerCase() !== character.toUpperCase();

/** Two initials in scripts that have capitals, and otherwise the name's first character. */
export function initialsOf(name: string): string {
  const words = name.normalize().trim().split(/\s+/);
  const starts = words.map((word) => FIRST_CHARACTER.exec(word)?.[0] ?? '');
  const [first = '', ...rest] = starts;
  return hasCase(first) ? (first + (rest.filter(hasCase).pop() ?? '')).toUpperCase() : first;
}
