import { createTransport } from 'nodemailer';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';

import type { Mail, MailPool, ServerServices } from './context';

/** Short enough that a dead mail server is reported before the app stops waiting. */
const TIME_OUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

/** Some providers allow only ten, and the rest are left for sign-in codes. */
export const POOL_CONNECTIONS = 5;

type SmtpFailure = { code?: string; command?: string; responseCode?: number };

/** Nodemailer's errors and a server's replies name the recipient. This keeps their codes alone, so it can be logged. */
export class MailError extends Error {
  /** The server is working, and turned down this one recipient or message. */
  readonly rejection: 'temporary' | 'permanent' | null;
  readonly noSuchRecipient: boolean;

  constructor({ code, command, responseCode }: SmtpFailure) {
    super(`The mail was not accepted: ${[code, command, responseCode].filter(Boolean).join(', ')}`);
    // 421 closes the connection, whatever it answers.
    const rejected = responseCode && responseCode !== 421 && (command === 'RCPT TO' || command === 'DATA');
    this.rejection = rejected ? (responseCode >= 500 ? 'permanent' : 'temporary') : null;
    this.noSuchRecipient = this.rejection === 'permanent' && command === 'RCPT TO';
  }
}

const messageOf = ({ to, subject, text, unsubscribeUrl }: Mail) => ({
  // As an object, the address is never parsed as a list of recipients.
  to: { name: '', address: to },
  subject,
  text,
  ...(unsubscribeUrl && {
    list: { unsubscribe: unsubscribeUrl },
    headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  }),
});

export function smtpServices(
  transportOptions: SMTPTransport.Options,
  from: string,
): Pick<ServerServices, 'mailer' | 'openMailPool'> {
  function open(pooling = {}): MailPool {
    const transport = createTransport({ ...TIME_OUTS, ...transportOptions, ...pooling });
    return {
      async send(mail) {
        await transport.sendMail({ from, ...messageOf(mail) }).catch((failure: SmtpFailure) => {
          throw new MailError(failure);
        });
      },
      close: () => transport.close(),
    };
  }
  return { mailer: open(), openMailPool: () => open({ pool: true, maxConnections: POOL_CONNECTIONS }) };
}
