import { and, eq, gt, isNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import { bookings } from '../db/schema/consult';
import { users } from '../db/schema/users';

export async function accountExists(db: Database, accountId: string): Promise<boolean> {
  return (await db.$count(users, eq(users.id, accountId))) > 0;
}

/** The account can no longer see what it booked as a member, so those slots go back on offer. */
export function makePhysio(db: Database, accountId: string, displayName: string, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.update(users).set({ role: 'physio', displayName }).where(eq(users.id, accountId));
    await tx
      .update(bookings)
      .set({ cancelledBy: 'member', slotId: null })
      .where(
        and(
          eq(bookings.memberId, accountId),
          isNull(bookings.cancelledBy),
          gt(bookings.startsAt, now.toISOString()),
        ),
      );
  });
}
