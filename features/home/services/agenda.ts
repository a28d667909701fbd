import type { Commitment } from '@/domain/commitment';

export type DayTally = { open: number; done: number; failed: number };

export type AgendaItem = { key: string } & (
  | { kind: 'day'; tally: DayTally }
  | { kind: 'heading'; title: string }
  | { kind: 'commitment'; commitment: Commitment }
  | { kind: 'more' }
);

type Lists = { open: Commitment[]; outcomesToday: Commitment[]; hasMore: boolean };

const rows = (commitments: Commitment[]) =>
  commitments.map((commitment): AgendaItem => ({ key: commitment.id, kind: 'commitment', commitment }));

const section = (title: string, commitments: Commitment[]): AgendaItem[] =>
  commitments.length === 0 ? [] : [{ key: title, kind: 'heading', title }, ...rows(commitments)];

/** Home from top to bottom: what is due today, what is upcoming, and how today's ended. Empty if there is none of it. */
export function agendaOf({ open, outcomesToday, hasMore }: Lists, todayEndsAt: number): AgendaItem[] {
  if (open.length + outcomesToday.length === 0 && !hasMore) return [];
  const dueToday = open.filter(({ deadline }) => deadline < todayEndsAt);
  const done = outcomesToday.filter(({ state }) => state === 'done').length;

  return [
    { key: 'day', kind: 'day', tally: { open: dueToday.length, done, failed: outcomesToday.length - done } },
    ...rows(dueToday),
    ...section('Upcoming', open.slice(dueToday.length)),
    ...(hasMore ? [{ key: 'more', kind: 'more' } as const] : []),
    ...section('Today’s outcomes', outcomesToday),
  ];
}
