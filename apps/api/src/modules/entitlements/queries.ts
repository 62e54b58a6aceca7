import { EARLY_COHORT_SEATS, NO_ACCESS_RECORD, type AccessRecord } from '@back-and-neck/domain';
import { eq, getTableColumns, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { cohorts, entitlements } from '../../db/schema/entitlements';

const { userId: owner, ...recordColumns } = getTableColumns(entitlements);

/** An `AccessRecord` is an `Entitlement` too. Reply schemas drop the rest. */
export async function readEntitlement(db: Database, userId: string): Promise<AccessRecord> {
  const [record] = await db.select(recordColumns).from(entitlements).where(eq(owner, userId));
  return record ?? NO_ACCESS_RECORD;
}

export async function saveEntitlement(db: Database, userId: string, record: AccessRecord): Promise<void> {
  await db
    .insert(entitlements)
    .values({ ...record, userId })
    .onConflictDoUpdate({ target: owner, set: record });
}

export async function countEarlySeats(db: Database): Promise<number> {
  const [cohort] = await db.select().from(cohorts).where(eq(cohorts.product, 'monthly_early'));
  return cohort?.seatsTaken ?? 0;
}

/** One statement counts and takes, so buyers on any number of servers can't oversell. */
export async function takeEarlySeat(db: Database): Promise<boolean> {
  const taken = await db
    .insert(cohorts)
    .values({ product: 'monthly_early', seatsTaken: 1 })
    .onConflictDoUpdate({
      target: cohorts.product,
      set: { seatsTaken: sql`${cohorts.seatsTaken} + 1` },
      setWhere: lt(cohorts.seatsTaken, EARLY_COHORT_SEATS),
    })
    .returning();
  return taken.length > 0;
}
