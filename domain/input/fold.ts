import { remove as removeAccents } from 'remove-accents';

import { cleanIdentifier } from './text';

/** Text as a search compares it: without case, accents or punctuation. */
export const fold = (text: string) =>
  removeAccents(cleanIdentifier(text))
    // The library knows letters such as ł and ø. Decomposing takes the accents off those that it lacks.
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʻʼ.]/g, '')
    // Capitals, so that ß meets ss and both Greek sigmas meet.
    .toUpperCase()
    .replace(/./gu, (letter) => letter.toLowerCase())
    .replace(/[\s_/,()-]+/g, ' ')
    .trim();
