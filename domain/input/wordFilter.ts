import type * as Obscenity from 'obscenity';
import type { z } from 'zod/v3';

import { Refusal } from './refusals';

// Refuses slurs and sexual abuse, and not swearing. Only the server and the forms import this, which keeps the
// library out of the web's first download.

// The package's ES entry is a wrapper that works only in Node, and in the web build it throws.
const {
  assignIncrementingIds,
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} =
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  require('obscenity') as typeof Obscenity;

/** The words of the library's list that are refused as it spells them. */
const LISTED: Obscenity.EnglishProfaneWord[] = [
  'africoon',
  'arabush',
  'blowjob',
  'boonga',
  'chingchong',
  'deepthroat',
  'finger bang',
  'gangbang',
  'handjob',
  'whore',
];

/**
 * Words that it lacks, or would also find inside names and other languages' words. In its notation, `|` is a
 * word's edge and `[s]` an optional letter. It reads a doubled letter as one, but for b, e, g, l, o and s.
 */
const NARROWER =
  `nigger |nigga[s]| |niggaz| |niggah| faggot |fag[s]| |dyke[s]| |trany| |tranies| |shemale |kike[s]|
  |chink[s]| |gook[s]| |spic[s]| |paki[s]| wetback raghead towelhead |retard[s]| retarded |slut[s]| |sluty|
  |rape[s]| |raped| |raping| |rapist[s]| |incest| |bestiality childporn jailbait`.split(/\s+/);

const INNOCENT = [
  'snigger',
  'van dyke',
  "offa's dyke",
  'offa’s dyke',
  'chink in',
  'chinks in',
  'chink of',
  'spic and span',
  'en retard',
  'de retard',
  'du retard',
  'rapped',
  'rapping',
  'rappe',
  'râpé',
  'râpe',
  'seed rape',
  'rape crisis',
];

const listed = new DataSet<{ originalWord: Obscenity.EnglishProfaneWord }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !LISTED.includes(metadata!.originalWord))
  .build();

const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms: assignIncrementingIds([
    ...listed.blacklistedTerms.map(({ pattern }) => pattern),
    ...[...NARROWER, 'child porn'].map(parseRawPattern),
  ]),
  whitelistedTerms: [...(listed.whitelistedTerms ?? []), ...INNOCENT],
});

function refusedWordIn(text: string) {
  const plain = text.normalize('NFKC').replace(/\p{Default_Ignorable_Code_Point}/gu, '');
  // Digits and signs may stand for letters, or lie between words, as in a handle.
  const readings = [plain.replace(/_/g, ' '), plain.replace(/[\d_!|/(@$]+/g, ' ')];
  return (
    readings
      .flatMap((reading) =>
        matcher
          .getAllMatches(reading)
          .map(({ startIndex, endIndex }) => reading.slice(startIndex, endIndex + 1)),
      )
      // A number, or a word wholly in another script, only looks like one.
      .find((word) => /[a-z]/i.test(word))
  );
}

/** Why these texts can't be shown to other members. */
export function wordsRefusal(...texts: string[]) {
  const word = texts.map(refusedWordIn).find(Boolean);
  return word
    ? new Refusal(
        'words-refused',
        `Upheld doesn't allow “${word}” where others can read it. Try other words.`,
      )
    : null;
}

/** For a form's `superRefine`: puts the refusal under each of these fields that earns one. */
export const filterWords =
  <Field extends string>(...fields: Field[]) =>
  (values: Record<Field, string>, context: z.RefinementCtx) => {
    for (const field of fields) {
      const refusal = wordsRefusal(values[field]);
      if (refusal) context.addIssue({ code: 'custom', path: [field], message: refusal.message });
    }
  };
