import { expect, test } from 'vitest';

import { parseSettings, settingsSchema } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://tanteo@database.test/tanteo',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'Tanteo <no-reply@tanteo.test>',
  AUTH_SECRET: 'x'.repeat(32),
};

function parseWith(variables: Record<string, string | undefined>) {
  return parseSettings(settingsSchema, { ...REQUIRED_VARIABLES, ...variables });
}

test('uses the default for a blank optional variable', () => {
  expect(parseWith({ PORT: '' }).PORT).toBe(3000);
});

test('splits TRUST_PROXY at commas', () => {
  expect(parseWith({ TRUST_PROXY: '::1, 10.0.0.0/8' }).TRUST_PROXY).toEqual(['::1', '10.0.0.0/8']);
});

test.each(Object.keys(REQUIRED_VARIABLES))('requires %s', (name) => {
  expect(() => parseWith({ [name]: undefined })).toThrow(`${name}: is not set`);
});

test.each([
  ['DATABASE_URL', 'mysql://database.test'],
  ['SMTP_URL', 'mail.test:465'],
  ['MAIL_FROM', 'Tanteo'],
  ['AUTH_SECRET', 'short'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
])('names %s when it is "%s"', (name, value) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name}: `);
});
