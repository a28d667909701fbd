/** A phone's app store installs and updates the app. */
export function keepAppOnDevice() {}

export const HOW_TO_UPDATE: string = 'Get the latest from your app store.';
