import concurrently from 'concurrently';
import { lanNetworkSync } from 'lan-network';
import { existsSync } from 'node:fs';

const DEFAULT_API_PORT = '3000';
const PREVIEW_URL = 'http://localhost:8082/';

if (existsSync('.env')) process.loadEnvFile();

const apiPort = process.env.PORT ?? DEFAULT_API_PORT;
const phoneApiUrl =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${lanNetworkSync().address}:${apiPort}`;

function getPreviewUrl(parameters: Record<string, string>): string {
  const url = new URL(PREVIEW_URL);
  url.search = new URLSearchParams(parameters).toString();
  if (apiPort !== DEFAULT_API_PORT) url.searchParams.set('apiPort', apiPort);
  return url.href;
}

console.log(`Preview of a fresh install:  ${getPreviewUrl({})}`);
console.log(`Preview with a year of play: ${getPreviewUrl({ scenario: 'season' })}`);
console.log(`API address for the phone:   ${phoneApiUrl}`);
console.log('Press Ctrl-C to stop.');

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev -w dev/server' },
    { name: 'preview', command: 'npm run --silent dev -w dev/preview' },
    {
      name: 'phone',
      command: 'npm run --silent dev -w app',
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
      // Expo prints its QR code only when it is attached to the terminal.
      raw: true,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
