import { useEffect, useRef } from 'react';

/** Safari ends the composition before it reports the key, which then has only this code to show for it. */
const INPUT_METHOD_KEY_CODE = 229;

/** Tells whether the last key went to a word being composed, as in Japanese. Its release no longer says so. */
export function useInputMethodKey() {
  const composing = useRef(false);
  useEffect(() => {
    function note({ isComposing, keyCode }: KeyboardEvent) {
      composing.current = isComposing || keyCode === INPUT_METHOD_KEY_CODE;
    }
    addEventListener('keydown', note, { capture: true });
    return () => removeEventListener('keydown', note, { capture: true });
  }, []);
  return () => composing.current;
}
