import { createHmac, timingSafeEqual } from 'node:crypto';
import type { MediaLink } from '@back-and-neck/domain';

/** Long enough to loop a clip through a pause, and too short to be worth passing on. */
const LINK_SECONDS = 15 * 60;

export interface LinkProof {
  expires?: string;
  signature?: string;
}

function sign(secret: Uint8Array, key: string, expires: string): string {
  return createHmac('sha256', secret).update(`${key} ${expires}`).digest('base64url');
}

/** The path ends in the key's extension, which iOS needs in order to play it. */
export function signLink(secret: Uint8Array, key: string, now: Date): MediaLink {
  const expires = now.getTime() + LINK_SECONDS * 1000;
  return {
    url: `/clips/${key}?expires=${expires}&signature=${sign(secret, key, String(expires))}`,
    expiresAt: new Date(expires).toISOString(),
  };
}

export function isLinkValid(secret: Uint8Array, key: string, proof: LinkProof, now: Date): boolean {
  const { expires = '', signature = '' } = proof;
  const expected = Buffer.from(sign(secret, key, expires));
  const given = Buffer.from(signature);
  return (
    given.length === expected.length && timingSafeEqual(given, expected) && now.getTime() < Number(expires)
  );
}
