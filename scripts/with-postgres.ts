// Runs a command with TEST_DATABASE_URL pointing at a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Name the command to run');

// Ctrl-C ends the command, and the database is still removed.
process.on('SIGINT', () => undefined);
const postgres = await startPostgres();
const { status } = spawnSync(command, args, {
  stdio: 'inherit',
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
});
postgres.remove();
process.exitCode = status ?? 1;
