export const loadImages = () => import('./deviceImages');
