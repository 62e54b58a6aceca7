import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { secrets } from './schema/secrets';

/** The secret of a database that runs without SERVER_SECRET. The first server to ask makes it. */
export async function storedSecret(db: Database): Promise<string> {
  const [row] = await db
    .insert(secrets)
    .values({ name: 'server', value: randomBytes(32).toString('base64url') })
    .onConflictDoUpdate({ target: secrets.name, set: { name: sql`excluded.name` } })
    .returning();
  if (!row) throw new Error('An upsert returned no row');
  return row.value;
}
