import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';

import { createTemporaryDatabase } from '../../server/test/support/database';
import { API_URL } from './api';
import { API_PORT } from './ports';

/** Starts the dev API, on a temporary database if DATABASE_URL is set. Returns the teardown. */
export default async function startApi() {
  if (existsSync('.env')) process.loadEnvFile();
  const database = process.env.DATABASE_URL ? await createTemporaryDatabase() : null;
  const apiProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/server/src/main.ts'], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: String(API_PORT), DATABASE_URL: database?.url },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitEvent = once(apiProcess, 'exit');
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: 60_000 });

  return async function stopApi() {
    apiProcess.kill();
    await exitEvent;
    await database?.drop();
  };
}
