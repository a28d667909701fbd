import { type Href, Redirect, router, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { openedLink } from '@/features/auth/services/notes';

const HOME = '/';

/** With `comeBack`, the link that was opened is remembered through sign-in and onboarding. */
export function SendToSignIn({ comeBack }: { comeBack: boolean }) {
  const [path] = useState(usePathname());

  useFocusEffect(
    useCallback(() => {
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

  return destination && <Redirect href={destination as Href} withAnchor={destination !== HOME} />;
}
