import type { Services } from '@/shared/services/registry';

/** A browser runs nothing of a closed tab. */
export const defineBackgroundRefresh = (_services: Services) => undefined;
