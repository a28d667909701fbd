import { z } from 'zod/v3';

import { absenceSchema } from '../accounts/schemas';
import { type ActionResult, batchSchema } from '../actions/batch';
import { photoKeyField } from '../commitments/photo';
import { challengeFields } from '../groups/challenge';
import { groupNameField } from '../groups/group';
import { type GroupLink, type GroupPreview, linkHolderSchema } from '../groups/groupLink';
import { idField, optionalText, timeField, uuidField, zoneField } from '../input/fields';
import { TEXT_LIMITS } from '../input/limits';
import { ruleEditSchema } from '../recurrence/schemas';
import { displayNameField, handleField, newMemberSchema, type Profile } from '../social/people';
import type { Doc } from '../store/paths';

/** Far above every list's own limit, which has a message of its own. */
const SANE_LENGTH = 100;

const person = z.object({ personId: idField });
const commitment = z.object({ commitmentId: idField });
const group = z.object({ groupId: uuidField });
const seat = group.extend(person.shape);
const challenge = group.extend({ challengeId: uuidField });

/** All that a signed-in member can ask of the server. Asking twice is the same as asking once. */
export const commandSchemas = {
  checkHandle: z.object({ handle: handleField }),
  suggestHandle: z.object({ displayName: displayNameField }),
  onboard: newMemberSchema,
  checkIn: z.object({}),
  setTimezone: z.object({ timezone: zoneField }),
  setReminders: z
    .object({
      reminderTime: timeField,
      eveningOn: z.boolean(),
      eveningTime: timeField,
      warnLeadMinutes: z.union([z.literal(60), z.literal(180)]),
      inactivityOn: z.boolean(),
      emailReminders: z.boolean(),
      emailActivity: z.boolean(),
    })
    .partial(),
  setAvatar: z.object({ photoKey: photoKeyField.nullable() }),
  exportPage: z.object({ cursor: z.string().max(1000).nullable() }),
  deleteAccount: z.object({ handle: handleField }),

  sendActions: batchSchema,
  nudge: commitment,
  thinkOf: person,

  searchPeople: z.object({ prefix: handleField }),
  requestPeer: person,
  answerRequest: person.extend({ accept: z.boolean() }),
  withdrawRequest: person,
  removePeer: person,
  block: person,
  unblock: person,
  /** From all of the caller's own posts. */
  removeCommentsBy: person,
  report: z.object({
    reportId: uuidField,
    target: z.discriminatedUnion('kind', [
      person.extend({ kind: z.literal('person') }),
      commitment.extend({ kind: z.literal('post') }),
      commitment.extend({ kind: z.literal('comment'), commentId: uuidField }),
    ]),
    reason: z.enum(['harassment', 'inappropriate', 'childSafety', 'spam', 'other']),
    details: optionalText('details', TEXT_LIMITS.reportDetails),
  }),

  createGroup: group.extend({
    name: groupNameField,
    inviteeIds: z.array(idField).max(SANE_LENGTH),
    rules: z.array(ruleEditSchema.omit({ shown: true })).max(SANE_LENGTH),
  }),
  renameGroup: group.extend({ name: groupNameField }),
  inviteToGroup: seat,
  answerInvite: group.extend({ accept: z.boolean() }),
  withdrawInvite: seat,
  removeFromGroup: seat,
  leaveGroup: group,

  /** Gives the group's link, and makes one if none is live. */
  makeGroupLink: group,
  revokeGroupLink: group,
  openGroupLink: linkHolderSchema,
  joinByLink: linkHolderSchema,

  setChallenge: challengeFields.extend(challenge.shape),
  callOffChallenge: challenge,
  askForRematch: group,

  saveRule: ruleEditSchema.extend(group.shape),
  endRule: group.extend({ ruleId: uuidField }),
  /** Replaces whatever time away was planned after today. */
  setAway: z.object({ absence: absenceSchema.nullable() }),
};

export type CommandName = keyof typeof commandSchemas;

export type CommandInput<Name extends CommandName> = z.infer<(typeof commandSchemas)[Name]>;

type Results = {
  /** One for each action, in their order. */
  sendActions: ActionResult[];
  checkHandle: { available: boolean };
  suggestHandle: { handle: string };
  searchPeople: Profile[];
  /** Whether that person has comments on the caller's posts. */
  block: { hasComments: boolean };
  requestPeer: { status: 'pending' | 'accepted' };
  makeGroupLink: GroupLink;
  openGroupLink: GroupPreview & { groupId: string; creatorId: string };
  /** One stretch of one part of the member's data, and the cursor of the next. */
  exportPage: { part: string; docs: Doc[]; next: string | null };
};

export type CommandResult<Name extends CommandName> = Name extends keyof Results ? Results[Name] : void;

/** Every callable's reply carries the server's time, by which the app corrects its clock. */
export type Reply<Result> = { result: Result; serverTime: number };

/** Raise it when the server can no longer serve an app. An older one keeps its queue and asks to be updated. */
export const OLDEST_APP_SERVED = '2.0.0';

export const isServed = (appVersion: string) =>
  appVersion.localeCompare(OLDEST_APP_SERVED, 'en', { numeric: true }) >= 0;
