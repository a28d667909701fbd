/** On a phone every way out of a screen goes through the navigator. */
export function useBrowserExitGuard(_active: boolean, _mayLeave: () => Promise<boolean>) {}
