import { existsSync } from 'node:fs';

import { defineConfig } from 'vitest/config';

if (existsSync('../.env')) {
  process.loadEnvFile('../.env');
}
const hasPostgres = Boolean(process.env.DATABASE_URL);

// West of UTC and with other clock changes than any tested club, so that a leak of it fails.
process.env.TZ = 'America/Los_Angeles';

const timeouts = { testTimeout: 60_000, hookTimeout: 120_000 };

const memoryProject = {
  test: { ...timeouts, name: 'memory', include: ['{src,test/routes}/**/*.test.ts'] },
};

const postgresProject = {
  test: {
    ...timeouts,
    name: 'postgres',
    include: ['test/{routes,postgres}/*.test.ts'],
    env: { TEST_STORAGE: 'postgres' },
  },
};

export default defineConfig({
  test: {
    globalSetup: './test/support/globalSetup.ts',
    // Keeps the test files within PostgreSQL's default of 100 connections.
    maxWorkers: 2,
    projects: hasPostgres ? [memoryProject, postgresProject] : [memoryProject],
  },
});
