import { buildRelease } from './serverProcess';

export default function setUpTestRun(): void {
  if (!process.env.DATABASE_URL) {
    if (process.env.CI === 'true') {
      throw new Error('DATABASE_URL must be set when CI=true');
    }
    console.log('DATABASE_URL is not set: the server is tested on in-memory storage only.');
  }
  buildRelease();
}
