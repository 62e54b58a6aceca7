import type { FastifyInstance } from 'fastify';
import { apple } from './providers';
import { readRevocationToken } from './queries';
import { unseal } from './sealing';

/** Tells Apple that an account is about to be deleted. A failure is logged, and never stops the deletion. */
export async function revokeSignIn(app: FastifyInstance, userId: string): Promise<void> {
  try {
    const sealed = await readRevocationToken(app.db, userId);
    if (sealed) await apple(app)?.revoke?.(await unseal(app, sealed));
  } catch (error) {
    app.log.warn({ err: error, account: userId }, 'Apple did not confirm a revocation');
  }
}
