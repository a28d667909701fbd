import { useEffect } from 'react';

import { LaunchScreen } from '@/shared/components/ui/LaunchScreen';
import { goBack } from '@/shared/utils/goBack';

/** On the web this is the sign-in window, which hands over its answer. Android also gives the link to the router. */
export function ProviderReturnScreen() {
  useEffect(() => {
    void import('../services/signInWith').then(({ maybeCompleteAuthSession }) => {
      if (maybeCompleteAuthSession().type !== 'success') goBack();
    });
  }, []);
  return <LaunchScreen />;
}
