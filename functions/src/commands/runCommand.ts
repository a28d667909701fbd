import { MAX_BATCH_LENGTH } from '@/domain/actions/batch';
import { type CommandName, type CommandResult, commandSchemas } from '@/domain/commands';
import { parseInput } from '@/domain/parseInput';
import { paths } from '@/domain/paths';
import { Refusal } from '@/domain/refusals';

import type { ServerContext } from '../context';
import { reader } from '../store/reader';
import { NEWCOMER_COMMANDS } from '../subject';
import { handlers } from '../subjects';
import { limitCommandRate } from './rateLimits';

export async function runCommand<Name extends CommandName>(
  ctx: ServerContext,
  uid: string,
  name: Name,
  rawInput: unknown,
): Promise<CommandResult<Name>> {
  const maxLength = name === 'sendActions' ? MAX_BATCH_LENGTH : undefined;
  const input = parseInput<unknown>(commandSchemas[name], rawInput, maxLength);
  // A token outlives its account, so the access document has the last word.
  const access = await reader(ctx.db).get(paths.access.doc(uid));
  const allowed = access ? access.active : NEWCOMER_COMMANDS.some((open) => open === name);
  if (!allowed) throw new Refusal('no-account');

  await limitCommandRate(ctx, uid, name);
  return handlers[name]({ ...ctx, uid, access } as never, input as never);
}
