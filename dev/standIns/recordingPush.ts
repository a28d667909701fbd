import type { PushService } from '@/functions/src/platform/context';

import type { SentNotice } from './api';

/** Records each call and passes it on, so that the notice still shows in the app. */
export function recordPush(push: PushService, record: (sent: SentNotice) => unknown): PushService {
  return {
    async send(userId, notice, mail) {
      await record({ userId, notice });
      await push.send(userId, notice, mail);
    },
  };
}
