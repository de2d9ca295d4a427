import { type ChildProcess, execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const MAIN_PATH = `${SERVER_DIRECTORY}dist/bin/main.js`;
export const ADMIN_PATH = `${SERVER_DIRECTORY}dist/bin/admin.js`;

export type ServerProcess = {
  url: string;
  child: ChildProcess;
  /** Sends SIGTERM and resolves to the exit code. */
  stopProcess: () => Promise<number | null>;
};

export function buildRelease(): void {
  execSync('npm run build', { cwd: SERVER_DIRECTORY, stdio: 'pipe' });
}

export function buildEnvironment(databaseUrl: string, smtpUrl: string): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Tanteo <no-reply@tanteo.test>',
    AUTH_SECRET: 'x'.repeat(32),
    HOST: '127.0.0.1',
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '100000000',
  };
}

/** Runs Node with `nodeArguments` and waits until the process prints its address. */
export async function startServerProcess(
  nodeArguments: string[],
  env: Record<string, string>,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress(output: Buffer) {
      const address = output.toString().match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
      if (address) {
        child.stdout.off('data', findAddress).resume();
        resolve(address);
      }
    });
    child.once('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}`)));
  });

  async function stopProcess(): Promise<number | null> {
    child.kill('SIGTERM');
    await exit;
    return child.exitCode;
  }
  return { url, child, stopProcess };
}
