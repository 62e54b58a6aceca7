import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { onForeground } from '@/lib/hooks/foreground';

const LOCK_TAG = 'session';

/** Keeps the screen on until the returned function is called. A browser may refuse. */
export function keepScreenOn(): () => void {
  const lock = (): Promise<void> => activateKeepAwakeAsync(LOCK_TAG).catch(() => {});
  let locked = lock();
  // A browser drops the lock whenever the page is hidden.
  const stopRelocking = onForeground(() => (locked = lock()));
  return () => {
    stopRelocking();
    locked.then(() => deactivateKeepAwake(LOCK_TAG)).catch(() => {});
  };
}
