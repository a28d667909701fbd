import { MINUTE } from '../time';

/** The morning reminder counts no further, so the server reads no further. */
export const MOST_COUNTED = 20;

const NAMED = 3;

/** A job that runs this late still says "1 hour". */
const SLACK_MINUTES = 5;

const counted = (count: number, unit: string) => `${count} ${unit}${count === 1 ? '' : 's'}`;

export const morningWords = (titles: string[]) => ({
  title: `${titles.length > MOST_COUNTED ? 'Over ' : ''}${counted(Math.min(titles.length, MOST_COUNTED), 'commitment')} due today`,
  body: [...titles.slice(0, NAMED), ...(titles.length > NAMED ? ['and more'] : [])].join(' · '),
});

export function warningWords(title: string, timeLeft: number) {
  const minutes = Math.ceil(timeLeft / MINUTE);
  const hours = Math.floor((minutes + SLACK_MINUTES) / 60);
  return { title: `Due in ${hours > 0 ? counted(hours, 'hour') : counted(minutes, 'minute')}`, body: title };
}

export const INACTIVITY_WORDS = {
  title: 'It’s been a few days',
  body: 'One small commitment is enough to get going again.',
};
