const account = (handle: string, displayName: string, timezone?: string) => ({
  email: `${handle}@upheld.test`,
  handle,
  displayName,
  /** Left out, it is this computer's. */
  timezone,
});

export const TEST_ACCOUNTS = {
  maya: account('maya', 'Maya Okafor'),
  theo: account('theo', 'Theo Lindqvist'),
  priya: account('priya', 'Priya Raman'),
  jonas: account('jonas', 'Jonas Weber'),
  lucia: account('lucia', 'Lucía Ferrer', 'Europe/Madrid'),
  sam: account('sam', 'Sam Whitaker'),
};

export type Person = keyof typeof TEST_ACCOUNTS;
