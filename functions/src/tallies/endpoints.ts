import type { Deployment } from '../context';

export const tallyEndpoints = (_: Deployment) => ({});
