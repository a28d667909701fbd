/** Bytes, long text, maps and lists that grow, and rising times. An index of their own would serve no query. */
export const EXEMPT_FIELDS: Record<string, string[]> = {
  access: ['groupIds', 'joinedAt', 'peerIds'],
  accounts: [
    'absences',
    'activityMails',
    'createdAt',
    'dayDueAt',
    'eveningDueAt',
    'formerZones',
    'inactivityDueAt',
    'lastSeenAt',
    'morningDueAt',
    'returnedAt',
    'shard',
    'streak',
  ],
  comments: ['body'],
  commitments: [
    'commentAuthors',
    'completion',
    'createdAt',
    'dayEndsAt',
    'deadline',
    'focusUntil',
    'note',
    'reactions',
    'resolvedAt',
    'ruleCreatedAt',
    'shard',
    'title',
    'warnAt',
    'week',
  ],
  completions: ['caption', 'context', 'photo'],
  focusSessions: ['endedAt', 'photo', 'startedAt'],
  inbox: ['body', 'shard', 'subject', 'title', 'titles'],
  ledger: ['days'],
  mediaChunks: ['bytes'],
  outbox: ['expiresAt', 'reminder', 'subject', 'text', 'to'],
  profiles: ['smallAvatar'],
  rates: ['days'],
  receipts: ['expiresAt', 'verdict'],
  recurring: ['versions'],
  renditions: ['bytes'],
  reports: ['content', 'details'],
  results: ['places', 'stake'],
  settings: ['activitySeenAt'],
  standings: ['days', 'outcomes'],
  streakDays: ['date'],
  streaks: ['lapsesAt', 'shard'],
  trackRecords: ['months'],
};

/** Firestore deletes a document some time after the date in this field. */
export const TTL_FIELDS: Record<string, string> = { receipts: 'expiresAt' };

/** A map's exemption covers all that is inside it. */
export const isExempt = (collection: string, fieldPath: string) =>
  (EXEMPT_FIELDS[collection] ?? []).some((exempt) => `${fieldPath}.`.startsWith(`${exempt}.`));
