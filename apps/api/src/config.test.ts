import { expect, test } from 'vitest';
import { readConfig } from './config';
import { assertReadyToServe } from './readiness';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://db.invalid/app',
  SERVER_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://app.invalid/',
  GOOGLE_CLIENT_ID: 'id',
  GOOGLE_CLIENT_SECRET: 'secret',
};
const check = (env: Record<string, string>) => () => assertReadyToServe(readConfig(env));

test('local mode needs no settings, and an empty one counts as not set', () => {
  expect(readConfig({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({ PORT: 3000, production: false });
  expect(check({})).not.toThrow();
});

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['DATABASE_URL', 'mysql://user:hunter2@db.invalid'],
  ['SERVER_SECRET', 'hunter2'],
  ['PUBLIC_URL', 'http://app.invalid'],
  ['PUBLIC_URL', 'https://app.invalid/app'],
  ['PUBLIC_URL', 'app.invalid'],
  ['GOOGLE_ISSUER', 'http://localhost.invalid'],
  ['APPLE_PRIVATE_KEY', 'hunter2'],
  ['TRUSTED_PROXIES', 'true'],
])('a bad %s is named, and its value is not repeated', (name, value) => {
  expect(check({ [name]: value })).toThrow(name);
  expect(check({ [name]: value })).not.toThrow(value);
});

test('production names everything that is missing at once', () => {
  expect(check({ NODE_ENV: 'production' })).toThrow(
    /DATABASE_URL.*SERVER_SECRET.*PUBLIC_URL.*GOOGLE_CLIENT_ID/s,
  );
  expect(check({ ...PRODUCTION, APPLE_CLIENT_ID: 'id' })).toThrow(
    /APPLE_TEAM_ID.*APPLE_KEY_ID.*APPLE_PRIVATE_KEY/s,
  );
  expect(check(PRODUCTION)).not.toThrow();
});

test('settings meant for production never start a server that lets anybody in by name', () => {
  expect(check({ ...PRODUCTION, NODE_ENV: '' })).toThrow(/PUBLIC_URL.*NODE_ENV=production/);
});
