import { setTimeout as sleep } from 'node:timers/promises';
import type { Program } from '@back-and-neck/domain';
import { expect, test } from 'vitest';
import { someLog } from '../../../../packages/domain/test/builders';
import { callerAt, memberAt } from '../sign-in';
import { emptyDatabase, runServer } from './places';

test('killing the server 20 times during writes loses no acknowledged write', async () => {
  const settings = { ...(await emptyDatabase()), REQUESTS_PER_MINUTE: '1000000' };
  let server = await runServer(settings);
  const { token, plan } = await memberAt(server.origin);
  const acknowledged: string[] = [];

  async function write(origin: string) {
    const log = someLog({ planId: plan.planId });
    await callerAt(origin, token)('PUT', `/session-logs/${log.id}`, log);
    acknowledged.push(log.id);
  }
  async function writeUntilKilled(origin: string) {
    for (;;) await write(origin);
  }

  for (let round = 0; round < 20; round++) {
    await write(server.origin);
    const writers = Promise.allSettled(Array(4).fill(server.origin).map(writeUntilKilled));
    await sleep(10 + round * 7);
    await server.stop('SIGKILL');
    // Only the lost connection may end a writer, and fetch reports that as a TypeError.
    for (const writer of await writers) expect(writer).toMatchObject({ reason: expect.any(TypeError) });
    server = await runServer(settings);
  }

  const { logs } = await callerAt(server.origin, token)<Program>('GET', '/program');
  const stored = new Set(logs.map(({ id }) => id));
  expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
});
