import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK } from '../addresses';
import type { ReceivedMail } from './api';

const KEPT_MAILS = 1000;

/** A local SMTP server that keeps what it is sent. */
export async function startMailbox(port: number) {
  const newestFirst: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    logger: false,
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of envelope.rcptTo) {
          newestFirst.unshift({ to: address, subject, text, receivedAt: Date.now() });
        }
        newestFirst.splice(KEPT_MAILS);
        done();
      }, done);
    },
  });
  smtp.on('error', (error) => console.warn(`Mailbox: ${error.message}`));
  await once(smtp.listen(port, LOOPBACK), 'listening');

  return {
    list: (to?: string) => newestFirst.filter((mail) => to === undefined || mail.to === to),
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
