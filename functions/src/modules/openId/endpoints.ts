import { onRequest } from 'firebase-functions/https';

import { Refusal } from '@/domain/input/refusals';

import { callable } from '../../platform/commands';
import type { Deployment } from '../../platform/context';
import { beginSignIn, redeemTicket, relayAnswer } from './flow';

/** All three steps are one function, so a sign-in waits for one cold start at most. */
export function openIdEndpoints({ context, options }: Deployment) {
  const redeem = callable(options, ({ data }) => redeemTicket(context(), data));
  return {
    signInReturn: onRequest(options, async (request, response) => {
      if (request.path.endsWith('/redeem')) return redeem(request, response);
      const nextAddress = request.path.endsWith('/begin') ? beginSignIn : relayAnswer;
      response.set('Cache-Control', 'no-store');
      try {
        response.redirect(
          303,
          await nextAddress(context(), request.method === 'POST' ? request.body : request.query),
        );
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        response.status(400).type('text').send(error.message);
      }
    }),
  };
}
