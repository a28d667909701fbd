import type { Subject } from '../subject';
import { answerRequest, removePeer, requestPeer } from './requests';
import { searchPeople } from './searchPeople';

export const peersSubject = {
  commands: { searchPeople, requestPeer, answerRequest, removePeer },
} satisfies Subject;
