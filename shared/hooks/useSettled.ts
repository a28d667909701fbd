import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** Whether the typing of a text has paused, so that it is worth asking the server about. */
export function useSettled(text: string | undefined) {
  const [pausedOn, setPausedOn] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setPausedOn(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text === pausedOn;
}
