// Installs the product from a tarball and from a git URL, and uses each outside the checkout.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { MediaLink } from '@back-and-neck/domain';
import { whenReady } from '../apps/api/test/process';
import { callerAt, memberAt } from '../apps/api/test/sign-in';

const scratch = mkdtempSync(join(tmpdir(), 'back-and-neck-'));

function npm(cwd: string, ...args: string[]): string {
  return execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function useProduct(origin: string): Promise<void> {
  const page = await (await fetch(origin)).text();
  const script = await fetch(origin + /<script src="([^"]+)"/.exec(page)?.[1]);
  assert.match(String(script.headers.get('content-type')), /javascript/);

  const { token, plan } = await memberAt(origin);
  assert.equal(plan.days.length, 28);

  const first = plan.exercises[String(plan.days[0]?.exerciseIds[0])];
  const { url } = await callerAt(origin, token)<MediaLink>('GET', `/media/${first?.videoKey}`);
  assert.equal((await fetch(origin + url)).headers.get('content-type'), 'video/mp4');
}

async function installAndUse(name: string, source: string): Promise<void> {
  const [prefix, cwd] = [join(scratch, name), join(scratch, `${name}-elsewhere`)];
  mkdirSync(cwd);
  npm(scratch, 'install', '--global', '--prefix', prefix, source);
  const command = join(prefix, 'bin/back-and-neck');
  const options = { cwd, env: { PATH: process.env.PATH, PORT: '0' } };
  const server = await whenReady(spawn(command, options));
  await useProduct(server.origin).finally(server.stop);
  assert.match(execFileSync(command, ['admin', '--help'], options).toString(), /publish/);
  console.log(`The ${name} install works`);
}

try {
  const tarball = npm('.', 'pack', '--pack-destination', scratch).trim().split('\n').at(-1);
  await installAndUse('tarball', join(scratch, String(tarball)));
  await installAndUse('git', `git+${pathToFileURL('.').href}`);
} finally {
  rmSync(scratch, { recursive: true });
}
