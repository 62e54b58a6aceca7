// Builds the named targets, or all of them, unless they are up to date.
import { buildServer } from './build-server';
import { buildWeb } from './build-web';

const named = process.argv.slice(2);
for (const [target, build] of Object.entries({ server: buildServer, web: buildWeb })) {
  if (named.length === 0 || named.includes(target)) await build();
}
