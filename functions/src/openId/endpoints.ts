import type { Deployment } from '../context';

export const openIdEndpoints = (_: Deployment) => ({});
