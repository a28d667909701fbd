export const SIGN_IN_PROVIDERS = ['apple', 'google'] as const;

export type SignInProvider = (typeof SIGN_IN_PROVIDERS)[number];
