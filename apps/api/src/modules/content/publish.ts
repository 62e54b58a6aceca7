import { digestOf, type LoadedContent } from '@back-and-neck/content';
import type { Database } from '../../db/database';
import { insertMedia, storedMediaKeys } from '../media/queries';
import { insertVersion, latestVersion, lockPublishing, type VersionFacts } from './queries';

interface Publication {
  version: number;
  /** False when the latest version stayed. */
  isNew: boolean;
}

/** Stores the catalog with its media, or nothing. A start-up never replaces what an admin published. */
export function publishContent(
  db: Database,
  { catalog, media }: LoadedContent,
  publishedBy: VersionFacts['publishedBy'],
  now: Date,
): Promise<Publication> {
  const hash = digestOf(JSON.stringify(catalog));
  return db.transaction(async (tx) => {
    await lockPublishing(tx);
    const latest = await latestVersion(tx);
    if (latest && (latest.hash === hash || (latest.publishedBy === 'admin' && publishedBy === 'start_up'))) {
      return { version: latest.version, isNew: false };
    }
    const stored = await storedMediaKeys(tx);
    for (const file of media.filter(({ key }) => !stored.has(key))) await insertMedia(tx, file.key, file.read());
    const version = await insertVersion(tx, { hash, catalog, publishedBy, publishedAt: now.toISOString() });
    return { version, isNew: true };
  });
}
