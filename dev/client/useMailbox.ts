import { useEffect, useState } from 'react';

import type { ReceivedMail } from '../standIns/api';
import { standIns } from './stack';

const POLL_MS = 1500;

/** The local mailbox, newest first. While it cannot be reached, the last list stays. */
export function useMailbox() {
  const [mails, setMails] = useState<ReceivedMail[]>([]);
  useEffect(() => {
    const timer = setInterval(() => standIns('listMail', {}).then(setMails, () => {}), POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return mails;
}
