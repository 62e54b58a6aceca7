import { sql } from 'drizzle-orm';
import type { Database } from '../src/db/database';

/** Every row of every table as text, found by walking the schema. Clips are left out for their size. */
export async function allRows(db: Database): Promise<Record<string, string[]>> {
  const { rows: tables } = await db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'media'`,
  );
  const entries = tables.map(async ({ name }) => {
    const { rows } = await db.execute<{ text: string }>(
      sql`select t::text as text from ${sql.identifier(name)} t order by 1`,
    );
    return [name, rows.map(({ text }) => text)];
  });
  return Object.fromEntries(await Promise.all(entries));
}
