import { SECOND } from '@/domain/time';

export class TimeLimitError extends Error {
  constructor() {
    super('That took too long. Check your connection and try again.');
  }
}

/** The work may still take effect after its time is up, so it must be safe to repeat. */
export function withTimeLimit<Result>(work: Promise<Result>, limit = 15 * SECOND): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeLimitError()), limit);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
