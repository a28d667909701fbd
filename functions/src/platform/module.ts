import type { CommandInput, CommandName, CommandResult } from '@/domain/api/commands';
import type { Access } from '@/domain/social/access';

import type { ServerContext } from './context';

/** The commands that are open to someone who has signed in but has no profile yet. */
export const NEWCOMER_COMMANDS = ['checkHandle', 'suggestHandle', 'onboard'] as const;

/** All that is left to a suspended member. */
export const SUSPENDED_COMMANDS: CommandName[] = ['exportPage', 'deleteAccount'];

export type CallerContext = ServerContext & { uid: string };

/** `access` is as the request found it. A transaction that depends on it reads it again. */
export type MemberContext = CallerContext & { access: Access };

export type Handler<Name extends CommandName> = (
  ctx: Name extends (typeof NEWCOMER_COMMANDS)[number] ? CallerContext : MemberContext,
  input: CommandInput<Name>,
) => Promise<CommandResult<Name>>;

export type Handlers = { [Name in CommandName]: Handler<Name> };

export type JobContext = ServerContext & {
  /** Whose documents this function handles. */
  shard: number;
  hasTime(): boolean;
  /** False once a member has had their turn. The step then runs again for the rest, after all the others. */
  takeTurn(memberId: string): boolean;
};

/** A step asks only for what is due, and is safe to run late, twice, at once with itself, or half-way. */
export type JobStep = (ctx: JobContext) => Promise<void>;

/** What one module of the server adds to the command function and the scheduled jobs. */
export type ServerModule = {
  commands?: Partial<Handlers>;
  /** Run every minute. Each costs a read even when nothing is due. */
  minuteSteps?: Record<string, JobStep>;
  /** Run every minute in a function of their own, so that a slow mail server holds up nothing else. */
  mailSteps?: Record<string, JobStep>;
  /** What no member waits for, run every hour. */
  hourlySteps?: Record<string, JobStep>;
};
