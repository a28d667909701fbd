export const loadImages = () => import('./deviceImages');

export const loadCamera = () => import('expo-camera');

export type CameraLibrary = Awaited<ReturnType<typeof loadCamera>>;
