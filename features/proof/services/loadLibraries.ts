export { loadImages } from '@/shared/services/media/loadImages';

export const loadCamera = () => import('expo-camera');

export type CameraLibrary = Awaited<ReturnType<typeof loadCamera>>;
