import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import type { Identity, SignInReply } from '@back-and-neck/domain';
import { decodeJwt, jwtVerify, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startTestServer, type TestServer } from '../../../../test/harness';
import { browseToApp, CLIENT, startOpenIdProvider } from '../../../../test/openid-provider';
import { jsonOf, openSession, redirectOf, signInSteps } from '../../../../test/sign-in';
import { users } from '../../../db/schema/users';

const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const providers = { apple: await startOpenIdProvider(), google: await startOpenIdProvider() };
type Name = keyof typeof providers;
let server: TestServer;
let origin: string;

beforeAll(async () => {
  server = await startTestServer({
    NODE_ENV: 'production',
    APPLE_ISSUER: providers.apple.issuer,
    APPLE_CLIENT_ID: CLIENT.id,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_PRIVATE_KEY: String(appleKey.privateKey.export({ type: 'pkcs8', format: 'pem' })).replaceAll(
      '\n',
      '\\n',
    ),
    GOOGLE_ISSUER: providers.google.issuer,
    GOOGLE_CLIENT_ID: CLIENT.id,
    GOOGLE_CLIENT_SECRET: CLIENT.secret,
  });
  origin = await server.listen();
  providers.google.admit(`${origin}/auth/callback`);
  providers.apple.admit(`${origin}/auth/callback`, async (secret) => {
    const expected = {
      issuer: 'TEAM',
      subject: CLIENT.id,
      audience: providers.apple.issuer,
      algorithms: ['ES256'],
    };
    return (await jwtVerify(secret, appleKey.publicKey, expected)).protectedHeader.kid === 'KEY';
  });
});
beforeEach(() => server.setTime(new Date().toISOString()));
afterAll(async () => {
  await server.close();
  for (const provider of Object.values(providers)) provider.close();
});

async function identityToken(name: Name, person: string): Promise<string> {
  providers[name].state.person = person;
  const steps = signInSteps(origin);
  const returned = await browseToApp(redirectOf(await steps.authorize(name)));
  return (await jsonOf<Identity>(steps.trade(returned))).identityToken;
}

const signIn = async (name: Name, person: string) =>
  jsonOf<SignInReply>(openSession(origin, await identityToken(name, person)));

const deleteAccount = ({ token }: SignInReply, via = server) =>
  via.app.inject({ method: 'DELETE', url: '/account', headers: { authorization: `Bearer ${token}` } });

describe.each(['apple', 'google'] as const)('Sign in with %s', (name) => {
  const provider = providers[name];
  const signed = (claims: JWTPayload, key: KeyObject = provider.privateKey) =>
    new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(key);

  test('makes an account once, and finds it again', async () => {
    const first = await signIn(name, 'returning');
    expect(first).toMatchObject({ role: 'member', isNew: true });
    expect(await signIn(name, 'returning')).toMatchObject({ userId: first.userId, isNew: false });
  });

  test('asks for no e-mail or name', async () => {
    expect(redirectOf(await signInSteps(origin).authorize(name)).searchParams.get('scope')).toBe('openid');
  });

  test('a cancelled sign-in returns to the app with no code', async () => {
    provider.state.person = null;
    const returned = await browseToApp(redirectOf(await signInSteps(origin).authorize(name)));
    expect(returned.search).toBe('?error=access_denied&state=app-state');
  });

  test('a code that was issued for another nonce is refused', async () => {
    provider.state.person = 'swapped';
    const page = redirectOf(await signInSteps(origin).authorize(name));
    page.searchParams.set('nonce', 'another');
    expect((await browseToApp(page)).search).toBe('?error=server_error&state=app-state');
  });

  test.each<[string, (claims: JWTPayload) => Promise<string>]>([
    ['a wrong issuer', (claims) => signed({ ...claims, iss: 'https://issuer.invalid' })],
    ['a wrong audience', (claims) => signed({ ...claims, aud: 'another-client' })],
    ['a wrong nonce', (claims) => signed({ ...claims, nonce: 'another' })],
    ['no nonce', (claims) => signed({ ...claims, nonce: undefined })],
    ['an expired token', (claims) => signed({ ...claims, exp: claims.iat! - 60 })],
    ['no expiry', (claims) => signed({ ...claims, exp: undefined })],
    [
      'a wrong signature',
      (claims) => signed(claims, providers[name === 'apple' ? 'google' : 'apple'].privateKey),
    ],
    ['no signature', async (claims) => new UnsecuredJWT(claims).encode()],
  ])('refuses %s', async (_fault, spoil) => {
    const claims = decodeJwt(await identityToken(name, 'careful'));
    expect((await openSession(origin, await spoil(claims))).status).toBe(401);
    expect((await openSession(origin, await signed(claims))).status).toBe(200);
  });

  test('refuses a replay, even a simultaneous one', async () => {
    const token = await identityToken(name, 'replayed');
    const replies = await Promise.all([1, 2, 3, 4].map(() => openSession(origin, token)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });
});

test('the same subject at two providers is two people', async () => {
  expect((await signIn('apple', 'twin')).userId).not.toBe((await signIn('google', 'twin')).userId);
});

test("deleting an account revokes Apple's token, which was kept encrypted", async () => {
  const account = await signIn('apple', 'leaving');
  const rows = await server.db.select().from(users);
  expect(rows.find(({ id }) => id === account.userId)!.revocationToken!.split('.')).toHaveLength(5);
  expect(rows.filter((row) => row.provider === 'google' && row.revocationToken)).toEqual([]);

  expect((await deleteAccount(account)).statusCode).toBe(204);
  expect(providers.apple.state.revoked).toEqual(['leaving']);
});

test('while Apple is away, sign-in returns to the app and deletion still works', async () => {
  const gone = await startOpenIdProvider();
  gone.close();
  const cutOff = await server.another({ APPLE_ISSUER: gone.issuer });
  const returned = redirectOf(await signInSteps(await cutOff.listen()).authorize('apple'));
  expect(returned.searchParams.get('error')).toBe('temporarily_unavailable');
  expect((await deleteAccount(await signIn('apple', 'unlucky'), cutOff)).statusCode).toBe(204);
});
