import {
  MAX_BLOCKED,
  MAX_GROUP_RULES,
  MAX_GROUPS,
  MAX_PEERS,
  MAX_PENDING_REQUESTS,
  MAX_ROUTINES,
} from './limits';

const MESSAGES = {
  'invalid-input': "That doesn't look right. Check it and try again.",
  'not-allowed': "You can't do that any more.",
  'no-account': 'This account is no longer active.',
  suspended: 'Your account is suspended.',
  'app-outdated': 'Update Upheld to go on. What you have done is saved on this device.',
  'quota-reached': 'That is all for today. Try again tomorrow.',
  'too-frequent': "That's a lot at once. Wait a little and try again.",
  'words-refused': "Upheld doesn't allow slurs or sexual abuse where others can read them. Try other words.",
  'words-withheld': "It counts as done, but words that Upheld doesn't allow were left off its post.",

  'code-invalid': 'Code invalid or expired.',
  'code-locked': 'Too many wrong codes. Ask for a new one later.',
  'too-many-codes': 'That address has had five codes this hour. Try again later.',
  'mail-failed': "We couldn't send the code. The fault is ours, so try again in a few minutes.",
  'address-refused': "We couldn't send mail to that address. Check it and try again.",
  'sign-in-failed': "That sign-in didn't go through. Try again.",
  'handle-taken': 'That handle is taken.',
  'handle-mismatch': "That isn't your handle.",

  'commitment-gone': 'That commitment is no longer available.',
  'commitment-deleted': 'That commitment was deleted on another device.',
  'changed-elsewhere': 'It was changed on another device in the meantime, so it stays private.',
  'no-longer-private': 'You wrote this as private, and the commitment has been shared since.',
  'thread-closed': "That post isn't taking comments or reactions.",
  'deadline-passed': 'Deadline passed — outcome is final.',
  'deadline-too-soon': 'Pick a deadline more than 10 minutes from now.',
  'deadline-too-far': 'Pick a deadline within 365 days.',
  'edit-window-closed': 'After the first hour only the note can change.',
  'already-done': 'That commitment was already completed on another device.',
  'day-counted': 'This day already counts. A weekly target takes one a day.',
  'occurrence-fixed': "A repeating commitment's occurrence can't be edited or deleted.",
  'proof-missing': 'This commitment needs a photo or a finished focus session.',
  'session-missing': 'This commitment needs a finished focus session of the full length.',
  'session-unfit': "That focus session can't prove this commitment.",
  'session-unfinished': 'That focus session had not run its full length.',
  'photo-missing': "The photo didn't reach the server.",
  'photo-invalid': 'Photos must be JPEGs of at most 1600 pixels and 2 MB.',

  'person-gone': "We couldn't find that person.",
  'own-handle': "That's you.",
  'request-gone': 'That request is no longer open.',
  'request-accepted': 'They have already accepted, so you are peers.',
  'request-waiting':
    'A request about another group is waiting between you two. Once it is accepted, open this link again.',
  'request-too-soon': 'You can ask this person again a week after your last request was answered.',
  'too-many-peers': `You can have up to ${MAX_PEERS} peers.`,
  'their-peers-full': `That person already has ${MAX_PEERS} peers.`,
  'too-many-requests': `You can have up to ${MAX_PENDING_REQUESTS} requests waiting.`,
  'their-requests-full': 'That person has too many requests waiting.',
  'too-many-blocked': `You can block up to ${MAX_BLOCKED} people.`,
  'nudges-off': 'That person has turned nudges off.',
  'person-away': 'That person is away, so they can’t be nudged.',
  'nudge-too-late': 'That commitment is no longer open.',

  'group-gone': 'That group is no longer available.',
  'group-full': 'Group is full.',
  'creator-only': "Only the group's creator can do that.",
  'peers-only': 'You can invite only your peers.',
  'invite-gone': 'That invitation is no longer open.',
  'invite-accepted': 'They have already accepted, so they are in the group.',
  'link-gone': 'This link no longer works. Ask whoever sent it for a new one.',
  'link-expired': 'This link has expired. Ask whoever sent it for a new one.',
  'challenge-running': 'This group already has a challenge.',
  'challenge-over': 'That challenge is over, so its result stands.',
  'too-many-groups': `You can be in up to ${MAX_GROUPS} groups.`,
  'their-groups-full': `That person already has ${MAX_GROUPS} groups and invitations.`,
  'too-many-rules': `A group can have up to ${MAX_GROUP_RULES} recurring commitments.`,
  'too-many-routines': `You can have up to ${MAX_ROUTINES} routines.`,
  'rule-gone': 'That repeating commitment has ended.',
} as const;

export type RefusalCode = keyof typeof MESSAGES;

export const isRefusalCode = (code: unknown): code is RefusalCode =>
  typeof code === 'string' && Object.hasOwn(MESSAGES, code);

export const refusalMessage = (code: RefusalCode): string => MESSAGES[code];

/** A final "no", worded for the member. Every other error is a fault, and is worth another try. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, message = refusalMessage(code)) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
  }
}
