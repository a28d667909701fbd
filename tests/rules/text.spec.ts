import fc from 'fast-check';
import type { z } from 'zod/v3';

import { commitmentTermsSchema } from '@/domain/commitment';
import { TEXT_LIMITS } from '@/domain/limits';
import { paths } from '@/domain/paths';
import { displayNameField } from '@/domain/people';
import { commentField } from '@/domain/thread';

import { ACCESS, type Attempts, expect, test } from './cast';
import { sampleComment, sampleCommitment } from './samples';

type TextField = {
  name: keyof typeof TEXT_LIMITS;
  schema: z.ZodType<string, z.ZodTypeDef, unknown>;
  write(device: Attempts, text: string, commitmentId: string): Promise<boolean>;
};

const FIELDS: TextField[] = [
  {
    name: 'title',
    schema: commitmentTermsSchema.shape.title,
    write(device, title) {
      const commitment = sampleCommitment({ title });
      return device.set(paths.commitments.doc(commitment.id), commitment);
    },
  },
  {
    name: 'note',
    schema: commitmentTermsSchema.shape.note,
    write: (device, note, commitmentId) => device.update(paths.commitments.doc(commitmentId), { note }),
  },
  {
    name: 'comment',
    schema: commentField,
    write(device, body, commitmentId) {
      const comment = sampleComment(commitmentId, { body });
      return device.set(paths.comments(commitmentId).doc(comment.id), comment);
    },
  },
  {
    name: 'displayName',
    schema: displayNameField,
    write: (device, displayName) => device.update(paths.profiles.doc('owner'), { displayName }),
  },
];

/** Spaces, line ends, controls and invisible marks, on which engines disagree. */
const ODD_CHARACTERS = [
  ...' \t\n\v\f\r\0\x1f\x85\xa0\u1680\u180e\u2000\u200a\u200b\u200f\u2028\u2029\u202f\u205f\u2060\u3000\ufeff',
];

const textsAround = (limit: number) => [
  '',
  ...['a', 'é', '語', '🔥'].flatMap((character) => [character.repeat(limit), character.repeat(limit + 1)]),
  ...ODD_CHARACTERS.flatMap((character) => [character, `${character}a`, `a${character}`]),
  `a${ODD_CHARACTERS.join('')}a`,
  '\u200b \u200b',
  '👨‍👩‍👧‍👦 قراءة <b>=1+1</b>',
  'a'.repeat(100_000),
  ...fc.sample(fc.string({ unit: 'binary', maxLength: limit + 5, size: 'max' }), { seed: 1, numRuns: 15 }),
];

for (const { name, schema, write } of FIELDS) {
  test(`the rules accept as a ${name} exactly what its schema puts out`, async ({
    sandbox,
    as: { owner },
  }) => {
    const { id } = await sandbox.addCommitment(ACCESS.owner);
    await sandbox.set(paths.profiles.doc('owner'), {
      id: 'owner',
      handle: 'owner',
      displayName: 'Olive',
      avatarKey: null,
    });

    for (const text of textsAround(TEXT_LIMITS[name])) {
      const isOutput = schema.safeParse(text).data === text;
      expect.soft(await write(owner, text, id), encodeURI(text).slice(0, 60)).toBe(isOutput);
    }
  });
}
