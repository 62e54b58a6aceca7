import { createHash, randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { compactDecrypt, CompactEncrypt } from 'jose';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Also PKCE's S256. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

const SEALING = 'provider-tokens';

/** For a provider's tokens, which must be read again and so cannot be hashed. */
export function seal(app: FastifyInstance, token: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(app.keyFor(SEALING));
}

export async function unseal(app: FastifyInstance, sealed: string): Promise<string> {
  return Buffer.from((await compactDecrypt(sealed, app.keyFor(SEALING))).plaintext).toString();
}
