import type { ServerModule } from '../../platform/module';
import { checkHandle, onboard } from './onboarding';
import { checkIn, setReminders, setTimezone } from './settings';

export const accountsModule = {
  commands: { checkHandle, onboard, checkIn, setReminders, setTimezone },
} satisfies ServerModule;
