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
