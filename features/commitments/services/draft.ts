import { z } from 'zod/v3';

import { type Commitment, type CommitmentTerms, deadlineRefusal } from '@/domain/commitments/commitment';
import { commitmentTermsSchema } from '@/domain/commitments/schemas';
import { refusalMessage } from '@/domain/input/refusals';
import { filterWords } from '@/domain/input/wordFilter';
import { type RuleTerms } from '@/domain/recurrence/rule';
import { ruleTermsSchema } from '@/domain/recurrence/schemas';
import type { ClockReading } from '@/shared/services/clock/createClock';

import { type DeadlineChoice, deadlineOf } from './deadlineChoices';
import { readTitleDeadline } from './titleDeadline';

/** All that the editor holds. It keeps both the deadline and the schedule, so switching loses neither. */
export type Draft = RuleTerms & {
  repeats: boolean;
  deadline: DeadlineChoice;
  /** Whether a date or time in the title becomes the deadline. */
  readsTitle: boolean;
};

/** `savedAt` is when the deadline was judged. Its `reading` dates the action, so the server judges it alike. */
export type CheckedDraft = { savedAt: number; reading?: ClockReading } & (
  { repeats: false; terms: CommitmentTerms } | { repeats: true; terms: RuleTerms }
);

export const newDraft = (deadline: DeadlineChoice, from?: Commitment): Draft => ({
  title: from?.title ?? '',
  note: from?.note ?? '',
  visibility: !from || from.visibility === 'peers' ? 'peers' : 'private',
  requiresProof: from?.requiresProof ?? false,
  deadline,
  repeats: false,
  readsTitle: false,
  cadence: 'daily',
  weekdays: [],
  timesAWeek: 3,
  dueTime: '21:00',
  focusMinutes: null,
  active: true,
});

export const titleDeadlineOf = (
  { title, readsTitle, repeats }: Pick<Draft, 'title' | 'readsTitle' | 'repeats'>,
  now: number,
  zone: string,
) => (readsTitle && !repeats ? readTitleDeadline(title, now, zone) : null);

function filterSharedWords(terms: CheckedDraft['terms'], context: z.RefinementCtx) {
  if (terms.visibility !== 'private') filterWords('title', 'note')(terms, context);
}

/** A deadline that is left as it stands may be near, so it is not judged again. */
export function draftSchema(repeats: boolean, now: number, standingDeadline?: number) {
  const deadline = z.preprocess(
    (choice) => deadlineOf(choice as DeadlineChoice, now),
    commitmentTermsSchema.shape.deadline.superRefine((instant, context) => {
      const refusal = instant !== standingDeadline && deadlineRefusal(instant, now);
      if (refusal) context.addIssue({ code: 'custom', message: refusalMessage(refusal) });
    }),
  );
  const checked = (terms: object) => ({ repeats, terms, savedAt: now }) as CheckedDraft;
  const terms: z.ZodType<CheckedDraft['terms'], z.ZodTypeDef, unknown> = repeats
    ? ruleTermsSchema
    : commitmentTermsSchema.extend({ deadline });
  return terms.superRefine(filterSharedWords).transform(checked) as z.ZodEffects<
    z.ZodTypeAny,
    CheckedDraft,
    Draft
  >;
}

export const completionDraftName = (commitmentId: string) => `complete/${commitmentId}`;
