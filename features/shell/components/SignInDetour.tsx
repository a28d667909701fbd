import { type Href, Redirect, router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { openedLink } from '@/features/auth';

const HOME = '/';

/**
 * With `comeBack`, the link that was opened is remembered through sign-in and onboarding. A group's link
 * first shows what it invites to, on a route of its own at the same address.
 */
export function SendToSignIn({ comeBack }: { comeBack: boolean }) {
  const [path] = useState(usePathname());

  useFocusEffect(
    useCallback(() => {
      if (comeBack && path.startsWith('/join/')) return router.dismissTo(`/(auth)${path}` as Href);
      // A plain launch must not displace an invitation that is still waiting.
      if (comeBack && path !== HOME) void openedLink.write(path);
      router.dismissTo('/sign-in');
    }, [comeBack, path]),
  );
  return null;
}

export function ReturnFromSignIn() {
  const [destination, setDestination] = useState<string>();

  useEffect(() => {
    void openedLink.read().then((path = HOME) => {
      setDestination(path);
      return openedLink.erase();
    });
  }, []);

  // A phone's back gesture needs the tabs beneath the link. On the web, asking for them mars the address.
  const withAnchor = destination !== HOME && Platform.OS !== 'web';
  return destination && <Redirect href={destination as Href} withAnchor={withAnchor} />;
}
