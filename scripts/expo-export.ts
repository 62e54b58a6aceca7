import { execSync } from 'node:child_process';

/** Exports the app to a folder under apps/mobile, with no call to Expo's services. */
export function expoExport(args: string): void {
  execSync(`npx expo export ${args}`, {
    cwd: 'apps/mobile',
    // Progress goes to stderr, since npm pack's own output is read by programs.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
