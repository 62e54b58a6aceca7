// npm runs this to pack and to install from a git URL, but also after an install in a checkout, which needs no build.
import { execSync } from 'node:child_process';
import { lstatSync, mkdirSync, unlinkSync } from 'node:fs';
import { join, sep } from 'node:path';

const {
  INIT_CWD = '',
  npm_command: command,
  npm_config_global: isGlobal,
  _PACOTE_NO_PREPARE_: inGitClone,
} = process.env;
const startedInCheckout = `${INIT_CWD}${sep}`.startsWith(`${process.cwd()}${sep}`);

// In a global install from git, npm links the package's place to a temporary clone, which it then deletes.
if (isGlobal === 'true' && inGitClone) {
  const place = join(execSync('npm root --global', { encoding: 'utf8' }).trim(), 'back-and-neck');
  if (lstatSync(place, { throwIfNoEntry: false })?.isSymbolicLink()) {
    unlinkSync(place);
    mkdirSync(place);
  }
}

if (command === 'pack' || !startedInCheckout) {
  execSync('node scripts/install.js && node --import=tsx scripts/build.ts', { stdio: ['ignore', 2, 2] });
}
