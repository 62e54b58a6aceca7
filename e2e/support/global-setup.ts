import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServerProcess } from '../../apps/api/test/process';

/** Builds what is stale, then prepares one data folder with the content in it for every test to copy. */
export default async function globalSetup() {
  execSync('npm run --silent build', { stdio: 'inherit' });
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'back-and-neck-'));
  const server = await startServerProcess({ DATA_DIR, CONTENT_DIR: process.env.CONTENT_DIR ?? '' });
  await server.stop();
  process.env.PREPARED_DATA_DIR = DATA_DIR;
  return () => rmSync(DATA_DIR, { recursive: true });
}
