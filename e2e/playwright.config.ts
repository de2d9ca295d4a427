import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';
import { PREVIEW_PORT } from './support/ports';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const screenshotProjects = [LARGE_PHONE, SMALL_PHONE].flatMap((viewport) =>
  (['dark', 'light'] as const).map((colorScheme) => ({
    name: `screens-${viewport.width}-${colorScheme}`,
    testDir: 'screenshots',
    use: { viewport, colorScheme },
  })),
);

export default defineConfig({
  outputDir: '../output/playwright',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 1,
  use: {
    baseURL: PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'journeys', testDir: 'journeys', use: { viewport: LARGE_PHONE } },
    ...screenshotProjects,
  ],
  globalSetup: './support/globalSetup.ts',
  webServer: {
    command: `npx sirv output/preview --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
    cwd: '..',
    url: PREVIEW_URL,
  },
});
