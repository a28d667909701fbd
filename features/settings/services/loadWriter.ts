/** The zip library loads only when an export starts. */
export const loadWriter = () => import('./writeArchive');
