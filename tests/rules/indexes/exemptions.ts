/** Bytes, long text, maps and lists that grow, and rising times. An index of their own would serve no query. */
export const EXEMPT_FIELDS: Record<string, string[]> = {
  access: ['groupIds', 'joinedAt', 'peerIds'],
  accounts: ['formerZones', 'streak'],
  comments: ['body'],
  commitments: ['completion', 'note', 'reactions', 'title'],
  completions: ['caption', 'context', 'photo'],
  focusSessions: ['photo'],
  inbox: ['body', 'subject', 'title'],
  ledger: ['days'],
  mediaChunks: ['bytes'],
  reactions: ['sentAt'],
  recurring: ['versions'],
  reports: ['content', 'details'],
  standings: ['outcomes'],
};

/** A map's exemption covers all that is inside it. */
export const isExempt = (collection: string, fieldPath: string) =>
  (EXEMPT_FIELDS[collection] ?? []).some((exempt) => `${fieldPath}.`.startsWith(`${exempt}.`));
