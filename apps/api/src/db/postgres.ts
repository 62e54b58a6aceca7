import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { OperatorError } from '../operator-error';
import { MIGRATIONS_DIR } from '../paths';
import { DRIZZLE_OPTIONS, type Database, type Store } from './database';
import { isOutage } from './faults';
import { createListener } from './postgres-listener';

const CONNECT_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

// A lost connection also fails the query that uses it, and that is where it is handled.
const ignore = (): void => undefined;

/** Servers that start together take turns. The lock goes when the connection does. */
async function migrateAlone(connection: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(connection).on('error', ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`Could not connect to DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

function drizzleOnPool(pool: pg.Pool): Database {
  const db: Database = drizzle(pool, DRIZZLE_OPTIONS);
  // Drizzle never returns the connection when BEGIN fails, so outages would drain the pool.
  db.transaction = async (work, options) => {
    const client = await pool.connect();
    let doubtful = false;
    try {
      const single: Database = drizzle(client, DRIZZLE_OPTIONS);
      return await single.transaction(work, options);
    } catch (error) {
      doubtful = isOutage(error);
      throw error;
    } finally {
      client.release(doubtful);
    }
  };
  return db;
}

export async function openPostgres(connectionString: string): Promise<Store> {
  const connection = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  await migrateAlone(connection);
  const pool = new pg.Pool({ ...connection, query_timeout: QUERY_TIMEOUT_MS })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  const listener = createListener(connection);
  return {
    db: drizzleOnPool(pool),
    listen: listener.listen,
    close: async () => {
      await Promise.all([listener.close(), pool.end()]);
    },
  };
}
