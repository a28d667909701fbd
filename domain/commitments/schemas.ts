// Apart from the rest of a commitment, so that a browser draws Home before it builds these.
import { z } from 'zod/v3';

import { cleanedField, idField, instantField, optionalText, requiredLine } from '../input/fields';
import { TEXT_LIMITS } from '../input/limits';
import { plainLine } from '../input/text';

export const commitmentTermsSchema = z.object({
  title: requiredLine('title', TEXT_LIMITS.title),
  note: optionalText('note', TEXT_LIMITS.note),
  deadline: z.number().int(),
  visibility: z.enum(['peers', 'private']),
  requiresProof: z.boolean(),
});

export const visibilityField = z.enum(['peers', 'group', 'private']);

/** A commitment as the member saw it when they acted on it. */
export const shownCommitmentSchema = commitmentTermsSchema.extend({
  id: idField,
  // Format 1 took some titles with nothing visible, and those can still be completed.
  title: cleanedField(plainLine, optionalText('title', TEXT_LIMITS.title).refine(Boolean, 'Enter a title.')),
  createdAt: instantField,
  deadline: instantField,
  visibility: visibilityField,
  groupId: idField.nullable(),
  focusMinutes: z.number().nullable(),
  commentCount: z.number(),
});

export const completionWordsSchema = z.object({
  caption: optionalText('caption', TEXT_LIMITS.caption),
  context: optionalText('context', TEXT_LIMITS.context),
});
