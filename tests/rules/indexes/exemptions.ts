/** Bytes, long text, maps and lists that grow, and rising times. An index of their own would serve no query. */
export const EXEMPT_FIELDS: Record<string, string[]> = {
  access: ['groupIds', 'joinedAt', 'peerIds'],
  accounts: ['absences', 'activityMails', 'formerZones', 'streak'],
  comments: ['body'],
  commitments: ['commentAuthors', 'completion', 'note', 'reactions', 'title'],
  completions: ['caption', 'context', 'photo'],
  focusSessions: ['photo'],
  inbox: ['body', 'subject', 'title', 'titles'],
  ledger: ['days'],
  mediaChunks: ['bytes'],
  outbox: ['reminder', 'subject', 'text', 'to'],
  rates: ['days'],
  receipts: ['expiresAt', 'verdict'],
  recurring: ['versions'],
  reports: ['content', 'details'],
  results: ['places', 'stake'],
  standings: ['days', 'outcomes'],
  trackRecords: ['months'],
};

/** Firestore deletes a document some time after the date in this field. */
export const TTL_FIELDS: Record<string, string> = { receipts: 'expiresAt' };

/** A map's exemption covers all that is inside it. */
export const isExempt = (collection: string, fieldPath: string) =>
  (EXEMPT_FIELDS[collection] ?? []).some((exempt) => `${fieldPath}.`.startsWith(`${exempt}.`));
