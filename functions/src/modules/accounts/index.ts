import type { ServerModule } from '../../platform/module';
import { checkHandle, onboard } from './onboarding';
import { checkIn, setReminders, setTimezone } from './settings';
import { suggestHandle } from './suggestHandle';

export const accountsModule = {
  commands: { checkHandle, suggestHandle, onboard, checkIn, setReminders, setTimezone },
} satisfies ServerModule;
