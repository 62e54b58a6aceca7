import { SIGN_IN_RETURN } from '@back-and-neck/domain';

/** On Android sign-in's return link also reaches the router, which has no screen for it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.includes(`/${SIGN_IN_RETURN.appPath}?`)) return path;
  return initial ? '/' : null;
}
