import { execFile, spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { basename } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';

const IN_NEW_NAMESPACE = ['--map-root-user', '--net', 'sh', '-c', 'ip link set lo up && exec "$@"', 'sh'];

/**
 * Declares the tests only inside a network namespace with nothing but loopback, which no packet can leave.
 * Outside, it declares one test that runs `file` in such a namespace, or is skipped where none can be made.
 */
export function onlyOnLoopback(title: string, file: string, declareTests: () => void) {
  if (process.env.IN_LOOPBACK_NAMESPACE) {
    test.beforeAll(() => expect(Object.keys(networkInterfaces())).toEqual(['lo']));
    return declareTests();
  }
  test(title, async () => {
    test.skip(
      spawnSync('unshare', [...IN_NEW_NAMESPACE, 'true']).status !== 0,
      'No network namespace can be made here',
    );
    test.setTimeout(600_000);
    const command = [
      'npx',
      'playwright',
      'test',
      basename(file),
      '--workers=1',
      '--output',
      test.info().outputPath(),
    ];
    const env = { ...process.env, IN_LOOPBACK_NAMESPACE: '1' };
    const { stdout } = await promisify(execFile)('unshare', [...IN_NEW_NAMESPACE, ...command], { env }).catch(
      (failure) => Promise.reject(new Error(`${failure.stdout}${failure.stderr}`)),
    );
    expect(stdout).toMatch(/\d+ passed/);
  });
}
