import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentProps, useLayoutEffect } from 'react';

import { provideServices, type Services } from '@/shared/services/registry';

import { restoreSession } from './lifecycle';
import { useSession } from './sessionStore';

type Props = { services: Services; routes: ComponentProps<typeof ExpoRoot>['context'] };

// Nothing is drawn until the disk has been read. The theme lifts the splash screen once it has painted.
void preventAutoHideAsync();

export function Root({ services, routes }: Props) {
  const started = useSession(({ stage }) => stage !== 'starting');

  useLayoutEffect(() => {
    provideServices(services);
    services.crashes.start();
    void restoreSession();
  }, [services]);

  return started && <ExpoRoot context={routes} />;
}
