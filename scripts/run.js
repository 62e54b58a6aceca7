// The back-and-neck command in a checkout: it installs and builds what is stale, then runs in this process.
import './install.js';
import { spawnSync } from 'node:child_process';

// npm passes a signal only to the shell in between, which ends without passing it on.
const shell = process.ppid;
setInterval(() => process.ppid !== shell && process.kill(process.pid), 200).unref();

const targets = process.argv[2] === 'serve' ? ['server', 'web'] : ['server'];
const build = spawnSync(process.execPath, ['--import=tsx', 'scripts/build.ts', ...targets], {
  stdio: 'inherit',
});
if (build.status !== 0) process.exit(1);

await import(new URL('../apps/api/dist/cli.js', import.meta.url).href);
