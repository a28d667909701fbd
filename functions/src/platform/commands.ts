import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import {
  type CallableOptions,
  type CallableRequest,
  HttpsError,
  type HttpsFunction,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod/v3';

import type { Account } from '@/domain/accounts/account';
import { MAX_BATCH_LENGTH } from '@/domain/actions/batch';
import {
  type CommandInput,
  type CommandName,
  type CommandResult,
  commandSchemas,
  isServed,
  type Reply,
} from '@/domain/api/commands';
import { commandWordsRefusal } from '@/domain/api/sharedWords';
import { isNestedTooDeep, parseInput } from '@/domain/input/parse';
import { Refusal } from '@/domain/input/refusals';
import type { Access } from '@/domain/social/access';
import { paths } from '@/domain/store/paths';

import type { Deployment, ServerContext } from './context';
import { type Handlers, NEWCOMER_COMMANDS, SUSPENDED_COMMANDS } from './module';
import { limitCommandRate } from './rateLimits';
import type { Found } from './updateAsFound';

/** The SDK walks a body before any handler sees it. A bottomless one is emptied first, and so refused as malformed. */
function guardingDepth<Endpoint extends HttpsFunction>(endpoint: Endpoint): Endpoint {
  return Object.assign((...[request, response]: Parameters<HttpsFunction>) => {
    if (isNestedTooDeep(request.body?.data)) request.body.data = null;
    return endpoint(request, response);
  }, endpoint);
}

/** A refusal travels in `details`, where the app can tell it from a fault. */
export const callable = <Result>(
  options: CallableOptions,
  answer: (request: CallableRequest<unknown>) => Promise<Result>,
) =>
  guardingDepth(
    onCall(options, async (request): Promise<Reply<Result>> => {
      try {
        return { result: await answer(request), serverTime: Date.now() };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { code, message } = error;
        const status = code === 'invalid-input' ? 'invalid-argument' : 'failed-precondition';
        throw new HttpsError(status, message, { code, message });
      }
    }),
  );

/** The commands that carry a batch: how long that may be, and how many calls it counts as. */
const BATCHES: { [Name in CommandName]?: { maxLength: number; count(input: CommandInput<Name>): number } } = {
  sendActions: { maxLength: MAX_BATCH_LENGTH, count: ({ actions }) => actions.length },
};

/** Checks a command's input, its caller and its rate, and then runs it. One from an open app is also a visit. */
export const commandRunner =
  (handlers: Handlers, onVisit: (ctx: ServerContext, account: Found<Account>) => Promise<void>) =>
  async <Name extends CommandName>(
    ctx: ServerContext,
    uid: string,
    name: Name,
    rawInput: unknown,
    { inBackground = false } = {},
  ): Promise<CommandResult<Name>> => {
    const batch = BATCHES[name];
    const input = parseInput<unknown>(commandSchemas[name], rawInput, batch?.maxLength) as never;
    // A token outlives its account, so the access document has the last word.
    const [foundAccess, account] = await ctx.db.getAll(
      ctx.db.doc(paths.access.doc(uid)),
      ctx.db.doc(paths.accounts.doc(uid)),
    );
    const access = foundAccess?.data() as Access | undefined;
    const allowed = access ? access.active : NEWCOMER_COMMANDS.some((open) => open === name);
    if (!allowed) throw new Refusal('no-account');
    // The whole call is refused, so a batch gets no verdicts and stays in its device's queue.
    if (access?.suspension && !SUSPENDED_COMMANDS.includes(name)) throw new Refusal('suspended');

    await limitCommandRate(ctx, uid, name, batch?.count(input) || 1);
    const refusal = commandWordsRefusal(name, input);
    if (refusal) throw refusal;
    if (account?.exists && !inBackground) await onVisit(ctx, account as QueryDocumentSnapshot<Account>);
    return handlers[name]({ ...ctx, uid, access } as never, input);
  };

const commandName = z.object(commandSchemas).keyof();

export const commandEndpoints = (
  { context, options }: Deployment,
  runCommand: ReturnType<typeof commandRunner>,
) => ({
  api: callable(options, ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const { appVersion, name, input, inBackground } = (data ?? {}) as Record<string, unknown>;
    // Before all else, as an old app's request may be one that is no longer understood.
    if (!isServed(parseInput(z.string().regex(/^\d+\.\d+\.\d+/), appVersion)))
      throw new Refusal('app-outdated');
    return runCommand(context(), auth.uid, parseInput(commandName, name), input, {
      inBackground: inBackground === true,
    });
  }),
});
