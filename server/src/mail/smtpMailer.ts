import { withTimeout } from 'es-toolkit';
import { createTransport, type NodemailerError } from 'nodemailer';

import { RecipientRejectedError } from './RecipientRejectedError';
import type { Mailer } from './types';

// Below RESPONSE_TIMEOUT_MS, so that the 503 names the mail server.
const SEND_TIMEOUT_MS = 6000;

function throwSendError(error: NodemailerError): never {
  throw error.command === 'RCPT TO' && error.permanent ? new RecipientRejectedError(error) : error;
}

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
      await withTimeout(
        () => transport.sendMail({ ...mail, from }).catch(throwSendError),
        SEND_TIMEOUT_MS,
      );
    },
  };
}
