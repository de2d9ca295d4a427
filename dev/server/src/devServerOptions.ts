import { randomUUID } from 'node:crypto';

import type { ServerOptions } from '@tanteo/server/createServer';
import type { Dependencies } from '@tanteo/server/dependencies';

// Automated tests send all their requests from one IP address.
const RATE_LIMIT_PER_MINUTE = 100_000;

export function buildDevServerOptions(parts: Omit<Dependencies, 'authSecret'>): ServerOptions {
  return { ...parts, authSecret: randomUUID(), rateLimitPerMinute: RATE_LIMIT_PER_MINUTE };
}
