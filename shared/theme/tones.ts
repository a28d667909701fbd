/** The colours that have a tint to sit on. */
export type Tone = 'flame' | 'calm' | 'done' | 'failed' | 'quiet';

// Tailwind finds classes by reading the source, so each is written out whole.
export const TINT_CLASS: Record<Tone, string> = {
  flame: 'bg-flame-tint',
  calm: 'bg-calm-tint',
  done: 'bg-done-tint',
  failed: 'bg-failed-tint',
  quiet: 'bg-quiet-tint',
};
