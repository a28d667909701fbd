import { lazyModule } from '@/shared/services/lazyModule';

/** The animated parts, once they have arrived. */
export const useMotion = lazyModule(() => import('./motion'));
