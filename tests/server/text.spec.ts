import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import type { z } from 'zod/v3';

import type { Identified } from '@/dev/seed/actions';
import { commitmentTermsSchema } from '@/domain/commitments/schemas';
import { TEXT_LIMITS } from '@/domain/input/limits';
import { displayNameField } from '@/domain/social/people';
import { commentField } from '@/domain/social/thread';
import { paths } from '@/domain/store/paths';

import { comment, create, edit, rename, unsent } from '../support/intents';
import type { Sandbox } from '../support/sandbox';
import { expect, test } from '../support/server';

type TextField = {
  name: keyof typeof TEXT_LIMITS;
  schema: z.ZodType<string, z.ZodTypeDef, unknown>;
  /** Gives the text as it was stored. */
  write(sandbox: Sandbox, author: Identified, text: string): Promise<string | undefined>;
};

const FIELDS: TextField[] = [
  {
    name: 'title',
    schema: commitmentTermsSchema.shape.title,
    async write({ act, get, now }, author, title) {
      const run = unsent(author, now(), { title });
      await act(author, create(run));
      return (await get(paths.commitments.doc(run.id)))?.title;
    },
  },
  {
    name: 'note',
    schema: commitmentTermsSchema.shape.note,
    async write({ act, get, addCommitment }, author, note) {
      const run = await addCommitment(author);
      await act(author, edit(run, { note }));
      return (await get(paths.commitments.doc(run.id)))?.note;
    },
  },
  {
    name: 'comment',
    schema: commentField,
    async write({ act, get, addCommitment }, author, body) {
      const [run, id] = [await addCommitment(author), randomUUID()];
      await act(author, comment(run, body, id));
      return (await get(paths.comments(run.id).doc(id)))?.body;
    },
  },
  {
    name: 'displayName',
    schema: displayNameField,
    async write({ act, get }, author, displayName) {
      await act(author, rename(displayName));
      return (await get(paths.profiles.doc(author.id)))?.displayName;
    },
  },
];

/** Spaces, line ends, controls and invisible marks. */
const ODD_CHARACTERS =
  ' \t\n\v\f\r\0\x1f\x85\xa0\u1680\u180e\u2000\u200a\u200b\u200f\u2028\u2029\u202f\u205f\u2060\u3000\ufeff';

const oddTexts = (limit: number) => [
  '',
  '\u200b \u200b',
  '\u3000 a\n',
  ODD_CHARACTERS,
  `a${ODD_CHARACTERS}a`,
  'half \ud83d',
  '👨‍👩‍👧‍👦 قراءة <b>=1+1</b>',
  'a'.repeat(100_000),
  ...fc.sample(fc.string({ unit: 'binary', maxLength: limit + 5, size: 'max' }), { seed: 1, numRuns: 15 }),
];

const INVALID = { code: 'invalid-input' };

for (const { name, schema, write } of FIELDS) {
  const limit = TEXT_LIMITS[name];

  test(`a ${name} takes ${limit} code points, and is stored exactly as its form puts it out`, async ({
    sandbox,
  }) => {
    const ann = await sandbox.addMember();
    for (const character of ['a', 'é', '語', '🔥']) {
      const longest = character.repeat(limit);
      expect(await write(sandbox, ann, ` ${longest} `)).toBe(longest);
      await expect(write(sandbox, ann, longest + character)).rejects.toMatchObject(INVALID);
    }

    for (const text of oddTexts(limit)) {
      const stored = await write(sandbox, ann, text).catch(({ code }) => ({ code }));
      expect.soft(stored, JSON.stringify(text).slice(0, 60)).toEqual(schema.safeParse(text).data ?? INVALID);
    }
  });
}

test('a new name must be visible, and a stored title that is not can still be completed', async ({
  sandbox,
}) => {
  await expect(sandbox.addMember({ displayName: '\u3164' })).rejects.toThrow('Enter a name.');
  const blank = await sandbox.addCommitment(await sandbox.addMember(), { title: '\u3164' });
  await sandbox.complete(blank);
  expect(await sandbox.get(paths.commitments.doc(blank.id))).toMatchObject({ state: 'done' });
});
