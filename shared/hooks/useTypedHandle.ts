import { useEffect, useState } from 'react';

import { handleField } from '@/domain/social/people';

const PAUSE_MS = 300;

/** Reads a handle as it is typed. It is `settled`, and worth asking the server about, once the typing pauses. */
export function useTypedHandle(typed: string) {
  const { data: handle, error } = handleField.safeParse(typed);
  const [pausedOn, setPausedOn] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(handle), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [handle]);

  return { handle, settled: handle === pausedOn, flaw: error?.issues[0] };
}
