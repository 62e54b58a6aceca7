import { createHash, randomBytes } from 'node:crypto';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Also PKCE's S256. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
