import type { ServerModule } from '../../platform/module';
import { answerRequest, removePeer, requestPeer } from './requests';
import { searchPeople } from './searchPeople';

export const peersModule = {
  commands: { searchPeople, requestPeer, answerRequest, removePeer },
} satisfies ServerModule;
