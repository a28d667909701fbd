import * as z from 'zod/mini';

import { completionWordsSchema } from './completion';
import { idField, instantField, optionalText, timeField, uuidField, zoneField } from './fields';
import { groupNameField } from './groups';
import { TEXT_LIMITS } from './limits';
import type { Doc } from './paths';
import { handleField, newMemberSchema, type Profile } from './people';
import { photoKeyField } from './photo';
import { ruleTermsSchema } from './recurring';

/** Far above every list's own limit, which has a message of its own. */
const sanelySized = z.maxLength(100);

const person = z.object({ personId: idField });
const commitment = z.object({ commitmentId: idField });
const group = z.object({ groupId: uuidField });
const seat = z.extend(group, person.shape);
const ruleVersion = z.object({ ruleId: uuidField, versionId: uuidField, terms: ruleTermsSchema });
/** With no group, the rule is the caller's own routine. */
const ruleHolder = { groupId: z.nullable(uuidField) };

/** All that a signed-in member can ask of the server. Asking twice is the same as asking once. */
export const commandSchemas = {
  checkHandle: z.object({ handle: handleField }),
  onboard: newMemberSchema,
  checkIn: z.object({}),
  setTimezone: z.object({ timezone: zoneField }),
  setReminders: z.partial(
    z.object({
      reminderTime: timeField,
      warnLeadMinutes: z.literal([60, 180]),
      inactivityOn: z.boolean(),
      emailReminders: z.boolean(),
    }),
  ),
  setAvatar: z.object({ photoKey: z.nullable(photoKeyField) }),
  exportPage: z.object({ cursor: z.nullable(z.string().check(z.maxLength(1000))) }),
  deleteAccount: z.object({ handle: handleField }),

  complete: z.extend(completionWordsSchema, {
    commitmentId: idField,
    completionId: uuidField,
    completedAt: instantField,
    photoKey: z.nullable(photoKeyField),
    focusSessionId: z.nullable(uuidField),
  }),
  deleteCommitment: commitment,
  attachSessionPhoto: z.object({ sessionId: uuidField, photoKey: photoKeyField }),
  nudge: commitment,

  searchPeople: z.object({ prefix: handleField }),
  requestPeer: person,
  answerRequest: z.extend(person, { accept: z.boolean() }),
  /** Ends a link, or withdraws the caller's request. */
  removePeer: person,
  block: person,
  unblock: person,
  report: z.object({
    reportId: uuidField,
    target: z.discriminatedUnion('kind', [
      z.extend(person, { kind: z.literal('person') }),
      z.extend(commitment, { kind: z.literal('post') }),
      z.extend(commitment, { kind: z.literal('comment'), commentId: uuidField }),
    ]),
    reason: z.enum(['harassment', 'inappropriate', 'spam', 'other']),
    details: optionalText('details', TEXT_LIMITS.reportDetails),
  }),

  createGroup: z.extend(group, {
    name: groupNameField,
    inviteeIds: z.array(idField).check(sanelySized),
    rules: z.array(ruleVersion).check(sanelySized),
  }),
  renameGroup: z.extend(group, { name: groupNameField }),
  inviteToGroup: seat,
  answerInvite: z.extend(group, { accept: z.boolean() }),
  /** Removes a member, or withdraws an invitation. */
  removeFromGroup: seat,
  leaveGroup: group,

  /** `savedAt` is the device's time, which dates a routine that was made offline. */
  saveRule: z.extend(ruleVersion, { ...ruleHolder, savedAt: instantField }),
  endRule: z.object({ ruleId: uuidField, ...ruleHolder }),
};

export type CommandName = keyof typeof commandSchemas;

export type CommandInput<Name extends CommandName> = z.infer<(typeof commandSchemas)[Name]>;

type Results = {
  checkHandle: { available: boolean };
  searchPeople: Profile[];
  requestPeer: { status: 'pending' | 'accepted' };
  /** One stretch of one part of the member's data, and the cursor of the next. */
  exportPage: { part: string; docs: Doc[]; next: string | null };
};

export type CommandResult<Name extends CommandName> = Name extends keyof Results ? Results[Name] : void;

/** Every callable's reply carries the server's time, by which the app corrects its clock. */
export type Reply<Result> = { result: Result; serverTime: number };
