/** The dev entry serves each HTTPS function a second time under this prefix, on the production services. */
export const PRODUCTION_PREFIX = 'production-';
