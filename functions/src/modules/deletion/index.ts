import { idField } from '@/domain/input/fields';
import { parseInput } from '@/domain/input/parse';
import { paths } from '@/domain/store/paths';

import { callable } from '../../platform/commands';
import type { Deployment } from '../../platform/context';
import { unsharded } from '../../platform/jobs';
import type { ServerModule } from '../../platform/module';
import { reader } from '../../platform/store';
import { closeAccount } from './closeAccount';
import { resumePurges } from './purge';

export const deletionEndpoints = ({ context, options }: Deployment) => ({
  // Open to anyone, since a deleted account's devices have no sign-in left. An id can't be guessed.
  accountExists: callable(options, async ({ data }) => {
    const account = await reader(context().db).get(paths.accounts.doc(parseInput(idField, data)));
    return account !== undefined;
  }),
});

export const deletionModule = {
  commands: { deleteAccount: closeAccount },
  minuteSteps: { resumePurges: unsharded(resumePurges) },
} satisfies ServerModule;
