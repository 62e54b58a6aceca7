import { hashToken } from '../modules/auth/tokens';
import type { Guard } from './limits';
import { Refusal } from './refusal';

const COOKIE = '__Host-invitation';

/** Lets in a browser that has opened the address with `?invitation=`, and nobody else. */
export function requireInvitation(invitation: string): Guard {
  // Comparing hashes keeps the time taken from telling anything.
  const matches = (offered: unknown): boolean => hashToken(String(offered)) === hashToken(invitation);

  return async (request, reply) => {
    if (matches((request.query as { invitation?: unknown } | undefined)?.invitation)) {
      return reply
        .header(
          'set-cookie',
          `${COOKIE}=${invitation}; Path=/; Max-Age=2592000; Secure; HttpOnly; SameSite=Lax`,
        )
        .redirect('/');
    }
    if (!matches(new RegExp(`${COOKIE}=([\\w-]+)`).exec(request.headers.cookie ?? '')?.[1])) {
      throw new Refusal(
        403,
        'not_invited',
        "Scan the code, or open the address, shown in the server's terminal.",
      );
    }
  };
}
