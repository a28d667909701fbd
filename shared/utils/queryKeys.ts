/** Every key in the query client. */
export const queryKeys = {
  entries: ['entry'] as const,
  entry: (key: string) => ['entry', key] as const,
  photo: (key: string, detail: string) => ['photo', key, detail] as const,
  groupLink: (token: string) => ['groupLink', token] as const,
  signInAddress: ['signInAddress'] as const,
  handleCheck: (handle: string | undefined) => ['handle', handle] as const,
  handleSearch: (prefix: string | undefined) => ['handles', prefix] as const,
};
