import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { signInAttempts as attempts } from '../../db/schema/auth';
import { hashToken, randomToken } from './tokens';

export type Attempt = typeof attempts.$inferSelect;

export const ATTEMPT_MINUTES = 15;

const isLive = (now: Date): SQL => gt(attempts.expiresAt, now.toISOString());

export async function openAttempt(
  db: Database,
  request: Pick<Attempt, 'provider' | 'returnAddress' | 'appState' | 'codeChallenge'>,
  now: Date,
): Promise<Pick<Attempt, 'id' | 'nonce'>> {
  const secrets = { id: randomToken(), nonce: randomToken() };
  await db.delete(attempts).where(lte(attempts.expiresAt, now.toISOString()));
  await db
    .insert(attempts)
    .values({ ...request, ...secrets, expiresAt: addMinutes(now, ATTEMPT_MINUTES).toISOString() });
  return secrets;
}

export async function findAttempt(
  db: Database,
  by: 'id' | 'nonce',
  value: string,
  now: Date,
): Promise<Attempt | undefined> {
  const [attempt] = await db
    .select()
    .from(attempts)
    .where(and(eq(attempts[by], value), isLive(now)));
  return attempt;
}

/** Keeps the provider's first answer, and returns the one-time code for it. */
export async function answerAttempt(
  db: Database,
  id: string,
  tokens: Pick<Attempt, 'identityToken' | 'revocationToken'>,
): Promise<string | undefined> {
  const code = randomToken();
  const answered = await db
    .update(attempts)
    .set({ ...tokens, codeHash: hashToken(code) })
    .where(and(eq(attempts.id, id), isNull(attempts.identityToken)))
    .returning({ id: attempts.id });
  return answered.length > 0 ? code : undefined;
}

export async function spendCode(db: Database, code: string, now: Date): Promise<Attempt | undefined> {
  const [attempt] = await db
    .update(attempts)
    .set({ codeHash: null })
    .where(and(eq(attempts.codeHash, hashToken(code)), isLive(now)))
    .returning();
  return attempt;
}

/** True for only one of any number of callers. */
export async function closeAttempt(db: Database, id: string): Promise<boolean> {
  return (await db.delete(attempts).where(eq(attempts.id, id)).returning({ id: attempts.id })).length > 0;
}
