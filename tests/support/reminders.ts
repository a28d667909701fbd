import { type Account, DEFAULT_REMINDERS } from '@/domain/accounts/account';
import type { Access } from '@/domain/social/access';
import { NO_STREAK } from '@/domain/streaks/streak';

import { at } from './domainSamples';

/** Ann of the club, in UTC, last seen on 10 February 2027 at 09:00, with inactivity reminders off. */
export const sampleMember = (fields: Partial<Account & Access> = {}): Account & Access => ({
  ...DEFAULT_REMINDERS,
  id: 'ann',
  timezone: 'UTC',
  formerZones: [],
  createdAt: 0,
  lastSeenAt: at('2027-02-10T09:00Z'),
  streak: NO_STREAK,
  dayDueAt: null,
  morningDueAt: at('2027-02-11T08:00Z'),
  inactivityOn: false,
  inactivityDueAt: null,
  active: true,
  peerIds: [],
  groupIds: ['club'],
  joinedAt: { club: 0 },
  blockedIds: [],
  ...fields,
});

/** 'morning 02-10T23:00', in UTC. */
export const reminderLine = (kind: string, instant: number) =>
  `${kind} ${new Date(instant).toISOString().slice(5, 16)}`;

/** Zone, reminder time, an item's deadline on the day of a clock change, and the one reminder that day. */
export const CLOCK_CHANGES = [
  ['Australia/Sydney', '08:00', '2027-10-03T09:00Z', '2027-10-02T21:00Z'],
  ['Australia/Sydney', '02:30', '2027-10-03T09:00Z', '2027-10-02T16:30Z'],
  ['America/New_York', '01:30', '2027-11-07T23:00Z', '2027-11-07T05:30Z'],
] as const;
