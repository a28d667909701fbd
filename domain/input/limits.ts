import { DAY, HOUR, MINUTE, SECOND } from '../time';

/** In code points. */
export const TEXT_LIMITS = {
  title: 80,
  note: 500,
  caption: 280,
  context: 500,
  comment: 500,
  displayName: 40,
  groupName: 40,
  stake: 80,
  reportDetails: 500,
} as const;

export const MAX_PEERS = 150;
export const MAX_PENDING_REQUESTS = 50;
export const MAX_BLOCKED = 200;
export const MAX_GROUPS = 20;
export const GROUP_SEATS = 5;
export const MAX_GROUP_RULES = 10;
export const MAX_ROUTINES = 20;
export const MAX_TIMES_A_WEEK = 6;
export const MAX_AWAY_DAYS = 30;
export const MAX_COMMENTS = 1000;

export const MIN_DEADLINE_LEAD = 10 * MINUTE;
export const MAX_DEADLINE_LEAD = 365 * DAY;
export const EDIT_WINDOW = HOUR;
/** How far a device's time may be from the server's. A request's time limit fits within it. */
export const CLOCK_TOLERANCE = 30 * SECOND;
/** How long a device's timestamp is believed. */
export const SYNC_WINDOW = DAY;
/** Unseen for this long, a member's routines pause and their mail stops. */
export const ABANDONED_AFTER = 30 * DAY;

export const MIN_FOCUS_MINUTES = 5;
export const MAX_FOCUS_MINUTES = 180;

/** The bell then says "9+". */
export const MAX_UNREAD_COUNTED = 10;

export const PHOTO_LONG_EDGE = 1600;
export const PHOTO_MAX_BYTES = 2_000_000;
export const RENDITION_MAX_BYTES = { card: 160_000, avatar: 8000 };
/** Together they are no larger than one photo. */
export const RENDITIONS_A_REQUEST = 12;
