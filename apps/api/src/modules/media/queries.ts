import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { media } from '../../db/schema/content';

export async function storedMediaKeys(db: Database): Promise<Set<string>> {
  const rows = await db.select({ key: media.key }).from(media);
  return new Set(rows.map(({ key }) => key));
}

export async function insertMedia(db: Database, key: string, bytes: Uint8Array): Promise<void> {
  await db.insert(media).values({ key, bytes }).onConflictDoNothing();
}

/** Null when there is no such file. */
export async function mediaSize(db: Database, key: string): Promise<number | null> {
  const [row] = await db
    .select({ size: sql<number>`octet_length(${media.bytes})` })
    .from(media)
    .where(eq(media.key, key));
  return row?.size ?? null;
}

export async function readMediaPart(
  db: Database,
  key: string,
  start: number,
  length: number,
): Promise<Uint8Array> {
  const [row] = await db
    .select({ part: sql<Uint8Array>`substring(${media.bytes} from ${start + 1}::int for ${length}::int)` })
    .from(media)
    .where(eq(media.key, key));
  if (!row) throw new Error('A media file was deleted');
  return row.part;
}
