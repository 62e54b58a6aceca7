import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { promptly } from '../../db/faults';

export async function reachDatabase(db: Database): Promise<void> {
  await promptly(db.execute(sql`select 1`));
}
