import { useEffect, useEffectEvent, useRef } from 'react';

import { displayNameField } from '@/domain/social/people';
import { useSettled } from '@/shared/hooks/useSettled';
import { sendCommand } from '@/shared/services/firebase/callServer';

/** Fills in a free handle made from the name, until the member types their own. If that fails, they type one. */
export function useSuggestedHandle(typedName: string, typedHandle: string, fill: (handle: string) => void) {
  const displayName = displayNameField.safeParse(typedName).data;
  const settled = useSettled(displayName);
  const suggested = useRef('');
  const isUntouched = useEffectEvent(() => typedHandle === '' || typedHandle === suggested.current);
  const suggest = useEffectEvent((handle: string, madeFrom: string) => {
    if (madeFrom !== displayName || !isUntouched()) return;
    suggested.current = handle;
    fill(handle);
  });

  useEffect(() => {
    if (!displayName || !settled || !isUntouched()) return;
    sendCommand('suggestHandle', { displayName }).then(
      ({ handle }) => suggest(handle, displayName),
      () => undefined,
    );
  }, [displayName, settled]);
}
