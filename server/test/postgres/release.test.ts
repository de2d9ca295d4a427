import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { describe, expect, onTestFinished, test } from 'vitest';

import { startApi } from '../support/api';
import { createTemporaryDatabase } from '../support/database';
import { buildGeoNamesLine, writeTemporaryFile } from '../support/files';
import {
  ADMIN_PATH,
  buildEnvironment,
  MAIN_PATH,
  startServerProcess,
} from '../support/serverProcess';
import { startSmtpServer } from '../support/smtpServer';
import { testDatabase } from '../support/storage';

describe('the built server', () => {
  async function startInstance(databaseUrl: string, beforeMailAccept?: () => Promise<unknown>) {
    const smtpServer = await startSmtpServer(beforeMailAccept);
    const server = await startServerProcess(
      [MAIN_PATH],
      buildEnvironment(databaseUrl, smtpServer.url),
    );
    onTestFinished(async () => {
      await server.stopProcess();
      await smtpServer.close();
    });
    return server;
  }

  test('exits with the name of a missing setting', () => {
    const result = spawnSync(process.execPath, [MAIN_PATH], { env: {}, encoding: 'utf8' });

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('AUTH_SECRET') });
  });

  test('migrates an empty database when two instances start together', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(async () => {
      await database.drop();
    });

    const instances = await Promise.all([startInstance(database.url), startInstance(database.url)]);

    for (const { url } of instances) {
      expect((await fetch(`${url}/clubs?postal=28001&country=ES`)).status).toBe(200);
    }
  });

  test('finishes a request in progress before it exits on SIGTERM', async () => {
    const server = await startInstance(testDatabase.url, async () => {
      server.child.kill('SIGTERM');
      await once(server.child.stdout!, 'data');
    });
    const exit = once(server.child, 'exit');

    const response = await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ email: 'ana@players.test' }),
    });

    expect(response.status).toBe(204);
    expect(await exit).toEqual([0, null]);
  });

  test('exits on SIGTERM although a client never finishes its request', async () => {
    const server = await startInstance(testDatabase.url);
    const { hostname, port } = new URL(server.url);
    const socket = connect(Number(port), hostname);
    socket.write('GET /health HTTP/1.1\r\n');
    // Connections are accepted in order, so this response shows that the server holds the socket.
    await fetch(`${server.url}/health`);

    expect(await server.stopProcess()).toBe(0);
  });
});

describe('the built admin command', () => {
  const CREATE_CLUB =
    'create-club --name Centro --city Madrid --country es --lat 40,42 --lon -3.70 ' +
    '--time-zone Europe/Madrid --manager-email Marta@Clubs.test';

  function runAdmin(commandLine: string) {
    return spawnSync(process.execPath, [ADMIN_PATH, ...commandLine.split(' ')], {
      env: { DATABASE_URL: testDatabase.url },
      encoding: 'utf8',
    });
  }

  test('create-club creates a club that its manager can open', async () => {
    runAdmin(CREATE_CLUB);

    const manager = await startApi().signIn('marta@clubs.test');
    const { body } = await manager.sendRequest('GET /club');
    expect(body).toMatchObject({ name: 'Centro', country: 'ES', lat: 40.42, lon: -3.7 });
  });

  test('create-club refuses a manager who has a club', () => {
    runAdmin(CREATE_CLUB);

    expect(runAdmin(CREATE_CLUB).stderr).toBe('marta@clubs.test already manages a club\n');
  });

  test('import-postal-codes reports the number of codes', () => {
    const { stdout } = runAdmin(`import-postal-codes ${writeTemporaryFile(buildGeoNamesLine())}`);

    expect(stdout).toContain('Imported 1 postal codes.');
  });

  test.each([
    ['--city: requires a value', 'create-club --name Centro'],
    ['--name: requires a value', `${CREATE_CLUB} --name`],
    ['--country: Use a two-letter', `${CREATE_CLUB} --country Spain`],
    ['--country: Use an ISO 3166-1 code', `${CREATE_CLUB} --country SP`],
    ['--lat: Enter a latitude', `${CREATE_CLUB} --lat 91`],
    ['"parking"', `${CREATE_CLUB} --parking`],
    ['Unexpected argument "Rozas"', `${CREATE_CLUB} --city Las Rozas`],
    ['no such file', 'import-postal-codes missing.txt'],
    ['Unknown command "delete-club"', 'delete-club'],
  ])('fails with: %s', (expectedMessage, commandLine) => {
    const { status, stderr } = runAdmin(commandLine);

    expect(status).toBe(1);
    expect(stderr).toContain(expectedMessage);
  });
});
