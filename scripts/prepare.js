// npm runs this to pack and to install from a git URL, but also after an install in a checkout, which needs no build.
import { execSync } from 'node:child_process';
import { sep } from 'node:path';

const { INIT_CWD = '', npm_command: command } = process.env;
const startedInCheckout = `${INIT_CWD}${sep}`.startsWith(`${process.cwd()}${sep}`);

if (command === 'pack' || !startedInCheckout) {
  execSync('node scripts/install.js && node --import=tsx scripts/build.ts', { stdio: ['ignore', 2, 2] });
}
