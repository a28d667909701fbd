import { z } from 'zod/v3';

import { cleanedField } from '../input/fields';
import { cleanIdentifier } from '../input/text';
import type { RuleTerms } from '../recurrence/rule';
import { DAY } from '../time';

export const GROUP_LINK_LIFETIME = 7 * DAY;

export const LINK_TOKEN_BYTES = 16;

/** Its id is the group's, so a group has one at a time. Only its creator may read it. */
export type GroupLink = { id: string; token: string; creatorId: string; expiresAt: number };

/** All that a link shows to whoever holds it. */
export type GroupPreview = { creatorName: string; groupName: string; rules: RuleTerms[]; seatsLeft: number };

export const groupLinkUrl = (webUrl: string, token: string) => `${webUrl}/join/${token}`;

/** A chat may leave a sentence's full stop or bracket on the link. */
const cleanToken = (typed: string) => cleanIdentifier(typed).replace(/[^0-9a-z]+$/, '');

export const linkHolderSchema = z.object({
  token: z
    .string()
    .max(100, 'That isn’t a group’s link.')
    .pipe(
      cleanedField(
        cleanToken,
        z.string().length(2 * LINK_TOKEN_BYTES, 'This link isn’t whole. Ask for it to be sent again.'),
      ),
    ),
});
