// The back-and-neck command in a checkout. It ends up in this process, so signals reach the server.
import './install.js';
import { spawnSync } from 'node:child_process';

const targets = process.argv[2] === 'serve' ? ['server', 'web'] : ['server'];
const build = spawnSync(process.execPath, ['--import=tsx', 'scripts/build.ts', ...targets], {
  stdio: 'inherit',
});
if (build.status !== 0) process.exit(1);

await import(new URL('../apps/api/dist/cli.js', import.meta.url).href);
