import { createTransport } from 'nodemailer';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';

import type { Mailer } from './context';

/** Short enough that a dead mail server is reported before the app stops waiting. */
const TIME_OUTS = { connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };

export function createSmtpMailer(transportOptions: SMTPTransport.Options, from: string): Mailer {
  const transport = createTransport({ ...TIME_OUTS, ...transportOptions });
  return {
    async send({ to, subject, text }) {
      // As an object, the address is never parsed as a list of recipients.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
