import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { users } from '../db/schema/users';

export async function accountExists(db: Database, accountId: string): Promise<boolean> {
  return (await db.$count(users, eq(users.id, accountId))) > 0;
}

export async function makePhysio(db: Database, accountId: string, displayName: string): Promise<void> {
  await db.update(users).set({ role: 'physio', displayName }).where(eq(users.id, accountId));
}
