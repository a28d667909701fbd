import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentProps, useLayoutEffect, useState } from 'react';

import { provideServices, type Services } from '@/shared/services/registry';

import { restoreSession } from './lifecycle';

/** Starts the session, and gives the app's root component. */
export function startApp(services: Services, routes: ComponentProps<typeof ExpoRoot>['context']) {
  // Nothing is drawn until the disk has been read. The theme lifts the splash screen once it has painted.
  void preventAutoHideAsync();
  provideServices(services);
  services.crashes.start();
  let restored = false;
  const restoring = restoreSession().then(() => (restored = true));

  return function Root() {
    // Not read from the session's store, as React would then run every effect before the first paint.
    const [started, setStarted] = useState(restored);
    useLayoutEffect(() => void restoring.then(setStarted), []);
    return started && <ExpoRoot context={routes} />;
  };
}
