import type { Account, AccountSettings } from '@back-and-neck/domain';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/users';
import { signedOut } from '../../http/refusal';

/** Makes one account's requests take turns until the transaction ends. */
export async function lockAccount(tx: Database, userId: string): Promise<Account> {
  const [account] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!account) throw signedOut();
  return account;
}

export async function saveSettings(
  db: Database,
  userId: string,
  settings: AccountSettings,
): Promise<Account | undefined> {
  const [account] = await db.update(users).set(settings).where(eq(users.id, userId)).returning();
  return account;
}

/** Every other row of the account goes with this one, by cascade. */
export async function deleteAccount(db: Database, userId: string): Promise<void> {
  await db.delete(users).where(eq(users.id, userId));
}
