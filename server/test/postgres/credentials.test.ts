import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { startApi } from '../support/api';
import { queryRows } from '../support/database';
import { testDatabase } from '../support/storage';

const email = 'ana@players.test';

test('stores neither a sign-in code nor its address in plain text', async () => {
  const code = await startApi().requestCode(email);

  const rows = await queryRows(testDatabase.url, sql`TABLE sign_in_codes`);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${email}|\\b${code}\\b`));
});

test('does not store a session token in plain text', async () => {
  const { token } = await startApi().signIn(email);

  const rows = await queryRows(testDatabase.url, sql`TABLE sessions`);

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});
