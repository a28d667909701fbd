/** Safari ends the composition before it reports the key, which then has only this code to show for it. */
const INPUT_METHOD_KEY_CODE = 229;

let composing = false;

addEventListener(
  'keydown',
  (event) => (composing = event.isComposing || event.keyCode === INPUT_METHOD_KEY_CODE),
  { capture: true },
);

/** Whether the last key went to a word being composed, as in Japanese. Its release no longer says so. */
export const wasInputMethodKey = () => composing;
