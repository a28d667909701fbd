import type { ActionResult } from '@/domain/actions/batch';

/** A call's refusal code, or "ok". A fault is thrown on. */
export const verdictOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error: { code?: unknown }) => (typeof error.code === 'string' ? error.code : Promise.reject(error)),
  );

/** How often each verdict came, for calls that race. */
export async function verdictCounts(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const verdict of await Promise.all(calls.map(verdictOf))) counts[verdict] = (counts[verdict] ?? 0) + 1;
  return counts;
}

/** For each action of a batch, its refusal code or else its status. */
export const resultsOf = async (batch: Promise<ActionResult[]>) =>
  (await batch).map((result) => (result.status === 'refused' ? result.code : result.status));
