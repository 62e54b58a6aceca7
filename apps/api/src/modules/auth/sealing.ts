import type { FastifyInstance } from 'fastify';
import { compactDecrypt, CompactEncrypt } from 'jose';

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
