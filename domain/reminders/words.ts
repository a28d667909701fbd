import { isolate } from '../input/text';

/** The morning reminder counts no further, so the server reads no further. */
export const MOST_COUNTED = 20;

const NAMED = 3;

const counted = (count: number, unit: string) => `${count} ${unit}${count === 1 ? '' : 's'}`;

export const morningWords = (titles: string[]) => ({
  title: `${titles.length > MOST_COUNTED ? 'Over ' : ''}${counted(Math.min(titles.length, MOST_COUNTED), 'commitment')} due today`,
  body: [...titles.slice(0, NAMED).map(isolate), ...(titles.length > NAMED ? ['and more'] : [])].join(' · '),
});

/** It names the time itself, which stays true however late it is sent or read. */
export const warningTitle = (shownTime: string) => `Due at ${shownTime}`;

export const eveningWords = (streak: number) => ({
  title: `Your ${streak}-day streak ends at midnight`,
  body: 'Complete one commitment today to keep it going.',
});

export const INACTIVITY_WORDS = {
  title: 'It’s been a few days',
  body: 'One small commitment is enough to get going again.',
};
