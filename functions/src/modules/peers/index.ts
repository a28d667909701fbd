import type { ServerModule } from '../../platform/module';
import { searchPeople } from './searchPeople';

export const peersModule = { commands: { searchPeople } } satisfies ServerModule;
