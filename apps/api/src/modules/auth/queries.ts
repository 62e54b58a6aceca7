import type { AccountRole } from '@back-and-neck/domain';
import { addYears } from 'date-fns/addYears';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { signIns } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { hashToken, randomToken } from './tokens';

export interface Caller {
  id: string;
  role: AccountRole;
  /** The latest IANA zone that the app named. */
  timezone: string;
}

/** Prepared once, since it runs on every request. */
export function prepareFindCaller(db: Database): (token: string, now: Date) => Promise<Caller | undefined> {
  const query = db
    .select({ id: users.id, role: users.role, timezone: users.timezone })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(eq(signIns.tokenHash, sql.placeholder('hash')), gt(signIns.expiresAt, sql.placeholder('now'))))
    .prepare('find_caller');
  return async (token, now) => (await query.execute({ hash: hashToken(token), now: now.toISOString() }))[0];
}

export async function saveTimeZone(db: Database, userId: string, timezone: string): Promise<void> {
  await db.update(users).set({ timezone }).where(eq(users.id, userId));
}

/** Returns the bearer token, which is stored only as a hash. */
export async function startSignIn(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomToken();
  await db
    .insert(signIns)
    .values({ tokenHash: hashToken(token), userId, expiresAt: addYears(now, 1).toISOString() });
  return token;
}
