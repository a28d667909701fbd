import type { Deployment } from '../context';

export const signInEndpoints = (_: Deployment) => ({});
