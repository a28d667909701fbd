import { useEffect } from 'react';
import { create } from 'zustand';

import { afterFirstFrame } from '@/shared/device/afterLaunch';
import { useOnline } from '@/shared/device/connection';

import type * as Motion from '../components/motion';

const useLoaded = create<{ motion?: typeof Motion }>(() => ({}));

/** The animated parts, once they have arrived. `lazy` would crash a browser that went offline before then. */
export function useMotion(wanted: boolean) {
  const online = useOnline();
  useEffect(() => {
    if (!wanted) return;
    afterFirstFrame()
      .then(() => import('../components/motion'))
      .then(
        (motion) => useLoaded.setState({ motion }),
        () => undefined,
      );
  }, [wanted, online]);
  return useLoaded(({ motion }) => motion);
}
