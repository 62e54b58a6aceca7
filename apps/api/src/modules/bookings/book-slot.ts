import { hasAccess, newBookingRefusal, slotHasStarted, type BookingRequest } from '@back-and-neck/domain';
import type { Database } from '../../db/database';
import { Refusal } from '../../http/refusal';
import { lockAccount } from '../account/queries';
import { readEntitlement } from '../entitlements/queries';
import { holdSlot } from '../slots/queries';
import {
  findBooking,
  insertBooking,
  openBookings,
  requireBooking,
  saveMemberName,
  type Party,
  type StoredBooking,
} from './queries';
import { conflict } from './refuse';

export function bookSlot(
  db: Database,
  member: Party,
  { slotId, displayName }: BookingRequest,
  now: Date,
): Promise<StoredBooking> {
  return db.transaction(async (tx) => {
    await lockAccount(tx, member.id);
    const alreadyTheirs = await findBooking(tx, member, { slotId });
    if (alreadyTheirs) return alreadyTheirs;

    if (!hasAccess(await readEntitlement(tx, member.id), now)) {
      throw new Refusal(403, 'locked', 'Booking needs a trial or a subscription.');
    }
    const slot = await holdSlot(tx, slotId);
    if (!slot) throw conflict('slot_taken');
    const { startsAt, physioId } = slot;
    if (slotHasStarted(startsAt, now)) throw conflict('slot_in_past');
    const refusal = newBookingRefusal(startsAt, await openBookings(tx, member, now), now);
    if (refusal) throw conflict(refusal);

    const booking = { slotId, physioId, startsAt, memberId: member.id, createdAt: now.toISOString() };
    if (!(await insertBooking(tx, booking))) throw conflict('slot_taken');
    if (displayName !== undefined) await saveMemberName(tx, member, displayName);
    return requireBooking(tx, member, { slotId });
  });
}
