import { EventEmitter } from 'node:events';
import pg from 'pg';
import type { Store } from './database';

const RECONNECT_MS = 500;

/** LISTEN on a connection of its own, which comes back by itself after an outage. */
export function createListener(connection: pg.ClientConfig): Pick<Store, 'listen' | 'close'> {
  const channels = new EventEmitter<Record<string, [string]>>();
  let client: pg.Client | undefined;
  let retry: NodeJS.Timeout | undefined;

  async function reconnect(): Promise<void> {
    const previous = client;
    const fresh = new pg.Client(connection);
    client = fresh;
    clearTimeout(retry);
    fresh.on('error', () => undefined);
    fresh.on('notification', ({ channel, payload }) => channels.emit(channel, payload ?? ''));
    fresh.once('end', () => {
      if (client === fresh) retry = setTimeout(() => reconnect().catch(() => client?.end()), RECONNECT_MS);
    });
    await previous?.end();
    await fresh.connect();
    for (const channel of channels.eventNames()) {
      await fresh.query(`listen ${pg.escapeIdentifier(String(channel))}`);
    }
  }

  return {
    listen: async (channel, onMessage) => {
      channels.on(channel, onMessage);
      await reconnect();
    },
    close: async () => {
      const last = client;
      client = undefined;
      clearTimeout(retry);
      await last?.end();
    },
  };
}
