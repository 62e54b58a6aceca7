import { settingsError, type Config } from '../config';
import type { Store } from './database';

/** Opens and migrates the database. Only the driver in use is loaded, to spare memory. */
export async function openStore(
  config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR' | 'production'>,
): Promise<Store> {
  if (config.DATABASE_URL) return (await import('./postgres')).openPostgres(config.DATABASE_URL);
  if (config.production) throw settingsError(['DATABASE_URL: Production needs a PostgreSQL server']);
  return (await import('./embedded')).openEmbedded(config.DATA_DIR);
}
