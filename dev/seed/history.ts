import type { Emoji } from '@/domain/social/thread';
import type { LocalTime } from '@/domain/time';

import type { Person } from './accounts';

export type Details = {
  missed?: true;
  visibility?: 'private';
  caption?: string;
  context?: string;
  /** The name of a file in pictures/. */
  photo?: string;
  focusMinutes?: number;
  reactions?: [Person, Emoji][];
  comments?: [Person, string][];
};

type Outcome = [daysAgo: number, time: LocalTime, title: string, details?: Details];

/** Maya is on a six-day streak with nothing done today, so her next completion reaches a milestone. */
// prettier-ignore
export const HISTORY: [Person, Outcome[]][] = [
  ['maya', [
    [13, '07:20', 'Run 3 km'],
    [12, '21:40', 'Outline the methods chapter'],
    [10, '07:15', 'Run 4 km'],
    [9, '18:30', 'Call Grandma', { visibility: 'private' }],
    [8, '22:05', 'Write 500 words'],
    [7, '21:00', 'Clear the reading backlog', { missed: true }],
    [6, '07:25', 'Run 4 km', { caption: 'Back to day one.' }],
    [5, '20:45', 'Write 500 words', { focusMinutes: 50 }],
    [4, '12:10', 'Book the dentist', { visibility: 'private' }],
    [3, '07:10', 'Run 5 km', { caption: 'No walking breaks, for the first time.', photo: 'sunrise' }],
    [2, '19:35', 'Redo the figures for chapter 3', { focusMinutes: 25 }],
    [1, '17:50', 'Send chapter 3 to my supervisor', {
      caption: 'Sent. Not opening my inbox until Monday.',
      context: '9,400 words, and three weeks later than I told her.',
      photo: 'chapter',
      focusMinutes: 90,
      reactions: [['theo', '🔥'], ['priya', '👏'], ['lucia', '❤️']],
      comments: [['priya', 'The chapter that would not end! Dinner is on me.'], ['maya', 'Holding you to that.']],
    }],
  ]],
  ['theo', [
    [9, '19:20', 'Practise piano for 30 minutes'],
    [8, '19:45', 'Scales in every minor key'],
    [7, '08:05', 'Cycle to work'],
    [6, '20:10', 'Learn page 1 of the nocturne'],
    [5, '19:30', 'Practise piano for 30 minutes'],
    [4, '08:10', 'Cycle to work', { caption: 'Headwind both ways, somehow.' }],
    [3, '20:25', 'Learn page 2 of the nocturne'],
    [2, '21:15', 'Left hand alone, with the metronome'],
    [1, '20:30', 'Play the nocturne without stopping', {
      caption: 'Two wrong notes and one very patient neighbour.',
      photo: 'piano',
      reactions: [['maya', '👏'], ['jonas', '👏']],
    }],
    [0, '08:05', 'Cycle to work'],
  ]],
  ['priya', [
    [12, '06:50', 'Swim 30 lengths'],
    [11, '21:10', 'Pharmacology flashcards'],
    [8, '06:55', 'Swim 30 lengths'],
    [5, '22:00', 'Finish the practice paper', { missed: true }],
    [3, '16:40', 'Finish the practice paper', { caption: '78%. Second time lucky.', focusMinutes: 90 }],
    [2, '06:45', 'Swim 40 lengths', { reactions: [['lucia', '💪']] }],
    [1, '13:15', 'Cook lunches for the week', { caption: 'Five boxes of dal. No regrets yet.', photo: 'lunches' }],
    [0, '06:50', 'Swim 40 lengths', { caption: 'Had the lane to myself.', photo: 'pool', reactions: [['theo', '💪']] }],
  ]],
  ['jonas', [
    [11, '18:20', 'Update my CV'],
    [10, '17:05', 'Apply for two jobs'],
    [6, '11:30', 'Fix the bike light'],
    [4, '15:45', 'Write the cover letter'],
    [1, '19:00', 'Put my portfolio online', {
      missed: true,
      reactions: [['theo', '😬'], ['maya', '❤️']],
      comments: [['jonas', 'Spent three hours choosing a font.'], ['maya', 'Ship it ugly. Same again tomorrow?']],
    }],
  ]],
  ['lucia', [
    [13, '09:30', 'Sketch for 20 minutes'],
    [7, '22:15', 'Read 30 pages'],
    [4, '09:40', 'Sketch for 20 minutes'],
    [3, '18:50', 'German lesson 14'],
    [2, '10:20', 'Sketch at the market', { caption: 'The fishmonger asked to keep it.', photo: 'sketch', reactions: [['maya', '❤️']] }],
    [1, '22:30', 'Read 30 pages'],
  ]],
];
