import type { Deployment } from '../context';

export const photoEndpoints = (_: Deployment) => ({});
