import { type CallableOptions, type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';

import type { Reply } from '@/domain/commands';
import { Refusal } from '@/domain/refusals';

/** A refusal travels in `details`, where the app can tell it from a fault. */
export const callable = <Result>(
  options: CallableOptions,
  answer: (request: CallableRequest<unknown>) => Promise<Result>,
) =>
  onCall(options, async (request): Promise<Reply<Result>> => {
    try {
      return { result: await answer(request), serverTime: Date.now() };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { code, message } = error;
      const status = code === 'invalid-input' ? 'invalid-argument' : 'failed-precondition';
      throw new HttpsError(status, message, { code, message });
    }
  });
