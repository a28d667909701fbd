import { AppState } from 'react-native';

/** Calls back each time that the app comes to the front, until the result is called. */
export function onReturnToApp(listener: () => unknown) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}
