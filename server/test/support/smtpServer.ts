import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

type SmtpInbox = { url: string; messages: string[]; close: () => Promise<void> };

/**
 * Starts an SMTP server on loopback. It accepts a message once `beforeAccept` has resolved, and
 * rejects a recipient such as rejected550@players.test with that response code.
 */
export async function startSmtpServer(beforeAccept?: () => Promise<unknown>): Promise<SmtpInbox> {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const responseCode = Number(address.match(/^rejected(\d+)@/)?.[1]);
      callback(responseCode ? Object.assign(new Error('Rejected'), { responseCode }) : null);
    },
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      await beforeAccept?.();
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
