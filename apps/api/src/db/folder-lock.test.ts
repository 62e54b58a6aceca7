import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../../../scripts/free-port';
import { FolderInUseError, lockFolder } from './folder-lock';

function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'back-and-neck-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

test('a folder is in use until it is unlocked', async () => {
  const folder = emptyFolder();
  const unlock = await lockFolder(folder);
  await expect(lockFolder(folder)).rejects.toThrow(FolderInUseError);
  await unlock();
  await expect(lockFolder(folder)).resolves.toBeTypeOf('function');
});

test('of several that start together, at most one wins', async () => {
  const folder = emptyFolder();
  const results = await Promise.allSettled([1, 2, 3, 4].map(() => lockFolder(folder)));
  expect(results.filter(({ status }) => status === 'fulfilled').length).toBeLessThanOrEqual(1);
});

test('a claim whose process id was reused, or a stray file, locks nothing', async () => {
  const folder = emptyFolder();
  mkdirSync(join(folder, 'lock'));
  for (const name of [`${process.pid}-${await freePort()}`, '.DS_Store'])
    writeFileSync(join(folder, 'lock', name), '');
  await expect(lockFolder(folder)).resolves.toBeTypeOf('function');
});
