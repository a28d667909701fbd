import { z } from 'zod/v3';

import { cleanedField, requiredLine, zoneField } from '../input/fields';
import { TEXT_LIMITS } from '../input/limits';
import { cleanIdentifier } from '../input/text';
import { DAY } from '../time';

/** What any member may know of a person whose id they hold. */
export type Profile = {
  id: string;
  handle: string;
  displayName: string;
  avatarKey: string | null;
  /** The avatar's rendition in base64, so that a list of people costs no second read for each. */
  smallAvatar?: string | null;
};

export type PeerLink = {
  id: string;
  requesterId: string;
  addresseeId: string;
  /** Both ids, so that one query finds a member's links. */
  memberIds: string[];
  status: 'pending' | 'accepted' | 'declined';
  createdAt: number;
  answeredAt: number | null;
  /** The group whose link the request came by. Accepting it also gives a seat there. */
  groupId?: string;
  /** When each of the two last told the other that they were thinking of them. */
  thoughtAt?: Record<string, number>;
};

/** The same for both directions, so a pair has one link at most. */
export const peerLinkId = (one: string, other: string) => [one, other].sort().join('_');

/** How long a peer keeps nothing before they count as quiet, and the wait between two thoughts of them. */
export const QUIET_SPELL = 3 * DAY;

export const hasThoughtLately = ({ thoughtAt }: PeerLink, memberId: string, now: number) =>
  now - (thoughtAt?.[memberId] ?? -Infinity) < QUIET_SPELL;

export const cleanHandle = (typed: string) => cleanIdentifier(typed).replace(/^@\s*/, '');

export const handleField = cleanedField(
  cleanHandle,
  z
    .string()
    .regex(/^[a-z0-9_]*$/, 'Use only a–z, 0–9 and _.')
    .min(3, 'A handle has at least 3 characters.')
    .max(20, 'A handle has at most 20 characters.'),
);

export const displayNameField = requiredLine('name', TEXT_LIMITS.displayName);

export const newMemberSchema = z.object({
  handle: handleField,
  displayName: displayNameField,
  timezone: zoneField,
});
