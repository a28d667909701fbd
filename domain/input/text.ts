/** Half of a surrogate pair can't be stored, so it becomes the replacement character. */
export const cleanText = (text: string) =>
  Array.from(text.trim(), (character) => (/^[\ud800-\udfff]$/.test(character) ? '\ufffd' : character)).join(
    '',
  );

/** A character is a Unicode code point, counted after trimming. */
export const characterCount = (text: string) => Array.from(text.trim()).length;

/** For addresses, handles and codes: folds case and full-width forms, and drops invisible marks from a paste. */
export const cleanIdentifier = (text: string) =>
  text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim()
    .toLowerCase();

/** Fillers, joiners, lone accents and the blank Braille pattern draw nothing. */
export const hasVisibleText = (text: string) =>
  /[^\s\p{Default_Ignorable_Code_Point}\p{Cc}\p{Cf}\p{M}\u2800\ufffc\u{1d159}]/u.test(text);

/** Without what reaches into other words: direction overrides, and accents piled higher than any script needs. */
export const contained = (text: string) =>
  text.replace(/[\u202a-\u202e\u2066-\u2069]/g, '').replace(/(\p{M}{5})\p{M}+/gu, '$1');

export const plainLine = (text: string) => contained(text).replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');

const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * A member's name or title, fit to stand in one of our sentences. Right-to-left words go between Unicode's
 * isolates, after a mark that keeps the sentence itself left-to-right, also in a system dialog or notification.
 */
export function isolate(words: string) {
  const line = plainLine(words).replace(/^\u200e/, '');
  return RIGHT_TO_LEFT.test(line) ? `\u200e\u2068${line}\u2069` : line;
}

export const quoted = (words: string) => `“${isolate(words)}”`;
