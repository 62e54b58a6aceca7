import type { Config } from '../config';
import type { Store } from './database';

/** Opens and migrates the database. Only the driver in use is loaded, to spare memory. */
export async function openStore(config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>): Promise<Store> {
  if (config.DATABASE_URL) return (await import('./postgres')).openPostgres(config.DATABASE_URL);
  return (await import('./embedded')).openEmbedded(config.DATA_DIR);
}
