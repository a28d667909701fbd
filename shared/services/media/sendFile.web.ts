import type * as native from './sendFile';

export const sendFile: typeof native.sendFile = (url, request) => fetch(url, request);
