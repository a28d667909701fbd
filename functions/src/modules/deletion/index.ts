import type { ServerModule } from '../../platform/module';
import { closeAccount } from './closeAccount';
import { resumePurges } from './purge';

export const deletionModule = {
  commands: { deleteAccount: closeAccount },
  minuteSteps: { resumePurges },
} satisfies ServerModule;
