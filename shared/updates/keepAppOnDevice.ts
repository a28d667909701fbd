/** A phone's app store installs and updates the app. */
export function keepAppOnDevice() {}
