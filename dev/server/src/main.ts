import { closeOnSignal } from '@tanteo/server/closeOnSignal';
import { parseSettings, settingsSchema } from '@tanteo/server/config';
import { createServer } from '@tanteo/server/createServer';
import { migrateDatabase } from '@tanteo/server/database/migrateDatabase';
import { createPostgresStorage } from '@tanteo/server/database/postgresStorage';
import type { Storage } from '@tanteo/server/dependencies';
import type { Mail } from '@tanteo/server/mail/types';
import { runCommand } from '@tanteo/server/runCommand';
import { z } from 'zod';

import { registerDevRoutes } from './devRoutes';
import { buildDevServerOptions } from './devServerOptions';
import { createMemoryStorage } from './memory/memoryStorage';
import { createRecordingMailer } from './recordingMailer';
import { seedSampleData } from './sampleData/seedSampleData';
import { TEST_LOGINS } from './sampleData/testLogins';

const devSettingsSchema = z.object({
  DATABASE_URL: settingsSchema.shape.DATABASE_URL.optional(),
  PORT: settingsSchema.shape.PORT,
  // All interfaces, so that a phone on the same network can connect.
  HOST: z.string().default('0.0.0.0'),
});

async function openStorage(databaseUrl: string | undefined): Promise<Storage> {
  if (!databaseUrl) {
    console.log('Storage: in memory, because DATABASE_URL is not set. Data is lost on exit.');
    return createMemoryStorage();
  }
  const { host, pathname } = new URL(databaseUrl);
  console.log(
    `Storage: PostgreSQL at ${host}${pathname}. Sample clubs are added if it has no club.`,
  );
  await migrateDatabase(databaseUrl);
  return createPostgresStorage(databaseUrl);
}

function printMail({ to, subject, text }: Mail): void {
  console.log(`\nMail to ${to}: ${subject}\n  ${text.replaceAll('\n\n', '\n  ')}\n`);
}

await runCommand(async () => {
  const settings = parseSettings(devSettingsSchema, process.env);
  const storage = await openStorage(settings.DATABASE_URL);
  const mailer = createRecordingMailer(printMail);
  const options = buildDevServerOptions({ storage, mailer, getNow: () => new Date() });
  await seedSampleData(options);

  const server = createServer(options);
  registerDevRoutes(server, { storage, mailer });
  closeOnSignal(server, storage);
  const address = await server.listen({ host: settings.HOST, port: settings.PORT });

  console.log(`API: ${address}`);
  console.log('Test logins (each sign-in code is printed here):');
  console.log(`  Players: ${TEST_LOGINS.player}, ${TEST_LOGINS.secondPlayer}`);
  console.log(`  Club manager: ${TEST_LOGINS.manager}`);
});
