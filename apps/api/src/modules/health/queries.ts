import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';

export async function reachDatabase(db: Database): Promise<void> {
  await db.execute(sql`select 1`);
}
