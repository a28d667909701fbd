import { lazyModule } from '@/shared/services/lazyModule';

/** No first frame has a photo to draw, so the first download goes without the library. */
export const useImageLibrary = lazyModule(() => import('expo-image'));
