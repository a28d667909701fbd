import { ABANDONED_AFTER } from '../input/limits';
import type { Access } from '../social/access';
import type { StreakRecord } from '../streaks/streak';
import { HOUR, localDate, type LocalTime } from '../time';
import type { Absence } from './absence';

export type ZoneHistory = {
  timezone: string;
  /** The zones of the last few days, oldest first. They date whatever syncs after a switch. */
  formerZones: { zone: string; until: number }[];
};

export type ReminderChoices = {
  reminderTime: LocalTime;
  eveningOn: boolean;
  eveningTime: LocalTime;
  warnLeadMinutes: 60 | 180;
  inactivityOn: boolean;
  emailReminders: boolean;
  emailActivity: boolean;
};

/** An account of format 1 lacks the later choices, so read them through `reminderChoicesOf`. */
type StoredChoices = Partial<ReminderChoices> &
  Omit<ReminderChoices, 'eveningOn' | 'eveningTime' | 'emailActivity'>;

/** A member's private record. Only the server writes it, because it moves what the minute job has due. */
export type Account = ZoneHistory &
  StoredChoices & {
    id: string;
    createdAt: number;
    lastSeenAt: number;
    streak: StreakRecord;
    /** The start of the first local day whose occurrences are yet to be made. Null with nothing recurring. */
    dayDueAt: number | null;
    /** Recent and planned time away, oldest first. */
    absences?: Absence[];
    /** When they last came back after so long that their routines had paused. */
    returnedAt?: number;
    /** The groups that they have left with outcomes there, oldest first, as each was then named. */
    formerGroups?: { id: string; name: string }[];
    morningDueAt: number;
    /** An account of format 1 gets it with its next morning. */
    eveningDueAt?: number | null;
    inactivityDueAt: number | null;
    /** Mail about friends: the newest notice that it has covered, and when the last few went. */
    activityMails?: { through: number; sentAt: number[] };
  };

export type ActiveMember = Account & Access;

/** Undefined for a deleted account, for which nothing may be written. */
export const asActiveMember = (access?: Access, account?: Account): ActiveMember | undefined =>
  account && access?.active ? { ...account, ...access } : undefined;

/** A visit is written at most hourly. */
export const isNewVisit = ({ lastSeenAt }: Account, now: number) => now - lastSeenAt >= HOUR;

export const isAbandoned = ({ lastSeenAt }: Account, now: number) => now - lastSeenAt >= ABANDONED_AFTER;

export const DEFAULT_REMINDERS: ReminderChoices = {
  reminderTime: '08:00',
  eveningOn: true,
  eveningTime: '20:00',
  warnLeadMinutes: 60,
  inactivityOn: true,
  emailReminders: false,
  emailActivity: true,
};

export const reminderChoicesOf = (account: StoredChoices): ReminderChoices => ({
  ...DEFAULT_REMINDERS,
  ...account,
});

/** The private choices that the minute job has no use for. */
export type Preferences = {
  haptics: boolean;
  nudgesOn: boolean;
  activitySeenAt: number;
  /** The last milestone shown, with a date in its run. */
  celebrated: { milestone: number; date: string } | null;
  /** The latest challenges of the member's groups whose podium has been shown. */
  podiumsSeen?: string[];
  /** Home no longer suggests inviting a friend. */
  inviteDismissed?: boolean;
};

export const DEFAULT_PREFERENCES: Preferences = {
  haptics: true,
  nudgesOn: true,
  activitySeenAt: 0,
  celebrated: null,
};

const zoneAt = ({ timezone, formerZones }: ZoneHistory, instant: number) =>
  formerZones.find(({ until }) => instant < until)?.zone ?? timezone;

/** The member's date at an instant, in the zone that held then. */
export const dateAt = (member: ZoneHistory, instant: number) => localDate(instant, zoneAt(member, instant));
