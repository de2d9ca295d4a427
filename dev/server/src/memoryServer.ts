import { createServer } from '@tanteo/server/createServer';
import type { Storage } from '@tanteo/server/dependencies';
import type { FastifyInstance } from 'fastify';

import { buildDevServerOptions } from './devServerOptions';
import { createMemoryStorage } from './memory/memoryStorage';
import { createRecordingMailer, type RecordingMailer } from './recordingMailer';
import { seedSampleData } from './sampleData/seedSampleData';

export type MemoryServer = { server: FastifyInstance; mailer: RecordingMailer; storage: Storage };

type MemoryServerOptions = { getNow: () => Date; hasSampleData?: boolean };

/** The real routes and rules over in-memory storage. Call it through `server.inject`. */
export async function createMemoryServer({
  getNow,
  hasSampleData = false,
}: MemoryServerOptions): Promise<MemoryServer> {
  const storage = createMemoryStorage();
  const mailer = createRecordingMailer();
  const options = buildDevServerOptions({ storage, mailer, getNow });
  if (hasSampleData) {
    await seedSampleData(options);
  }
  const server = createServer(options);
  await server.ready();
  return { server, mailer, storage };
}
