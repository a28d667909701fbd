import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentProps, useLayoutEffect, useState } from 'react';

import { provideServices, type Services } from '@/shared/services/registry';

import { restoreSession } from './lifecycle';

type Props = { services: Services; routes: ComponentProps<typeof ExpoRoot>['context'] };

// Nothing is drawn until the disk has been read. The theme lifts the splash screen once it has painted.
void preventAutoHideAsync();

export function Root({ services, routes }: Props) {
  // Not read from the session's store, as React would then run every effect before the first paint.
  const [started, setStarted] = useState(false);

  useLayoutEffect(() => {
    provideServices(services);
    services.crashes.start();
    void restoreSession().then(() => setStarted(true));
  }, [services]);

  return started && <ExpoRoot context={routes} />;
}
