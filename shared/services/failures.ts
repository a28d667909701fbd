import { Refusal } from '@/domain/input/refusals';
import { SECOND } from '@/domain/time';

/** A request that got no proper answer. That is to be expected of a network, and is no crash. */
export class RequestError extends Error {
  constructor(message = "We couldn't reach Upheld. Try again.", options?: ErrorOptions) {
    super(message, options);
  }
}

export class OfflineError extends RequestError {
  constructor() {
    super("You're offline. This needs a connection.");
  }
}

export class TimeLimitError extends RequestError {
  constructor() {
    super('That took too long. Check your connection and try again.');
  }
}

export const rejectAsUnanswered = (cause: unknown) => Promise.reject(new RequestError(undefined, { cause }));

export const isExpected = (error: unknown) => error instanceof Refusal || error instanceof RequestError;

export const failureMessage = (error: unknown) => (isExpected(error) ? error : new RequestError()).message;

/** 2, 4, 8 and 16 seconds, then 32. */
export const backoff = (failures: number) => 2 ** Math.min(failures, 5) * SECOND;

/** The work may still take effect after its time is up, so it must be safe to repeat. */
export function withTimeLimit<Result>(work: Promise<Result>, limit = 15 * SECOND): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeLimitError()), limit);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
