import { useEffect } from 'react';
import { create } from 'zustand';

import { useOnline } from '@/shared/services/device/online';
import { afterFirstFrame } from '@/shared/utils/afterLaunch';

import type * as Motion from './motion';

const useLoaded = create<{ motion?: typeof Motion }>(() => ({}));

/** The animated parts, once they have arrived. `lazy` would crash a browser that went offline before then. */
export function useMotion(wanted: boolean) {
  const online = useOnline();
  useEffect(() => {
    if (!wanted) return;
    afterFirstFrame()
      .then(() => import('./motion'))
      .then(
        (motion) => useLoaded.setState({ motion }),
        () => undefined,
      );
  }, [wanted, online]);
  return useLoaded(({ motion }) => motion);
}
