import { ExpoRoot } from 'expo-router';
import { type ComponentProps, useLayoutEffect } from 'react';

import { provideServices } from '@/shared/services/current';
import type { Services } from '@/shared/services/types';
import { restoreSession } from '@/shared/session/lifecycle';
import { useSession } from '@/shared/session/sessionStore';

type Props = { services: Services; routes: ComponentProps<typeof ExpoRoot>['context'] };

export function Root({ services, routes }: Props) {
  const started = useSession(({ stage }) => stage !== 'starting');

  useLayoutEffect(() => {
    provideServices(services);
    services.crashes.start();
    void restoreSession();
  }, [services]);

  return started && <ExpoRoot context={routes} />;
}
