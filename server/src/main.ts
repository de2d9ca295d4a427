import pino from 'pino';

import { closeOnSignal } from './closeOnSignal';
import { parseSettings, settingsSchema } from './config';
import { createServer } from './createServer';
import { migrateDatabase } from './database/migrateDatabase';
import { createPostgresStorage } from './database/postgresStorage';
import { createSmtpMailer } from './mail/smtpMailer';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const settings = parseSettings(settingsSchema, process.env);
  await migrateDatabase(settings.DATABASE_URL);

  const storage = createPostgresStorage(settings.DATABASE_URL);
  const server = createServer({
    storage,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    getNow: () => new Date(),
    authSecret: settings.AUTH_SECRET,
    rateLimitPerMinute: settings.RATE_LIMIT_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
    // Buffering saves a system call a request. Pino flushes the buffer on exit.
    logStream: pino.destination({ sync: false, minLength: 4096, periodicFlush: 250 }),
  });
  closeOnSignal(server, storage);
  await server.listen({ host: settings.HOST, port: settings.PORT });
});
