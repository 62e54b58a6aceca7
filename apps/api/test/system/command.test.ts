import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { get } from 'node:https';
import { describe, expect, test } from 'vitest';
import { POSTGRES_URL } from '../databases';
import { signInLocally } from '../sign-in';
import { emptyDatabase, runServer } from './places';

describe.skipIf(POSTGRES_URL)('on the embedded database', () => {
  test('a second start says that the folder is in use, and a taken port is named', async () => {
    const settings = await emptyDatabase();
    const first = await runServer(settings);
    await expect(runServer(settings)).rejects.toThrow(`in use by process ${first.child.pid}`);
    const samePort = { ...(await emptyDatabase()), PORT: new URL(first.origin).port };
    await expect(runServer(samePort)).rejects.toThrow('is in use. Set PORT');

    await first.stop();
    expect(first.child.exitCode).toBe(0);
  });

  test('production refuses to start without its settings', async () => {
    await expect(runServer({ NODE_ENV: 'production' })).rejects.toThrow(/^These settings.*DATABASE_URL/s);
  });

  test('a phone gets in only with the invitation from the terminal', async () => {
    const { origin: invitation } = await runServer(
      { ...(await emptyDatabase()), HOST: '127.0.0.1' },
      { args: ['--phone'] },
    );
    const visit = async (path: string, cookie = '') => {
      // The certificate is the server's own making, which a person accepts in the browser.
      const request = get(new URL(path, invitation), { rejectUnauthorized: false, headers: { cookie } });
      return ((await once(request, 'response'))[0] as IncomingMessage).resume();
    };

    for (const path of ['/', '/health', '/auth/local', '/calls', '/?invitation=guess']) {
      expect((await visit(path, '__Host-invitation=guess')).statusCode).toBe(403);
    }
    const cookie = (await visit(invitation)).headers['set-cookie']![0]!;
    expect(cookie).toMatch(/Secure; HttpOnly/);
    expect((await visit('/health', cookie.split(';')[0])).statusCode).toBe(200);
  });
});

test.runIf(POSTGRES_URL)('servers that start together on an empty PostgreSQL share it', async () => {
  const settings = await emptyDatabase();
  const servers = await Promise.all([1, 2, 3].map(() => runServer(settings)));
  const accounts = await Promise.all(servers.map(({ origin }) => signInLocally(origin, 'everywhere')));
  expect(new Set(accounts.map(({ userId }) => userId)).size).toBe(1);
});
