import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';

import type { Mailer } from './types';

// Below the app's 10 s request timeout, so that the app receives the 503.
const SEND_TIMEOUT_MS = 6000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SEND_TIMEOUT_MS,
    greetingTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      // The transport's timeouts close the socket, but each one covers a single SMTP step.
      await withTimeout(() => transport.sendMail({ ...mail, from }), SEND_TIMEOUT_MS);
    },
  };
}
