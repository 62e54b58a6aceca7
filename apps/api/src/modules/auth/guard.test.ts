import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../../../test/harness';
import { notify } from '../../db/database';
import { users } from '../../db/schema/users';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('health', async () => {
  const m = await server.member();
  expect((await m.get('/health')).json()).toEqual({ status: 'ok' });
  expect((await m.get('/x')).json().code).toEqual('not_found');
  const [row] = await server.db.transaction((tx) => tx.select().from(users).where(eq(users.id, m.id)));
  expect(row!.createdAt).toBe('2027-03-01T09:00:00.000Z');
  const other = await server.another();
  const heard = vi.fn();
  await other.app.subscribe('calls', heard);
  await notify(server.db, 'calls', 'hi');
  await vi.waitFor(() => expect(heard).toHaveBeenCalledWith('hi'));
});
