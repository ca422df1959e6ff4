import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

const PATIENCE_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
  });
  return {
    async send(address, letter) {
      await transport.sendMail({ from, to: { name: '', address }, ...letter });
    },
  };
}
