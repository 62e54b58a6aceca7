import * as z from 'zod';
import { roleSchema } from '../account/user';
import { instantSchema } from '../calendar';
import { minutesSinceStart, slotHasEnded } from './slots';

export const NO_SHOW_MINUTES = 15;

export const bookingStatusSchema = z.enum(['booked', 'in_call', 'completed', 'cancelled', 'no_show']);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const cancelReasonSchema = z.enum(['by_member', 'by_physio', 'physio_absent']);
export type CancelReason = z.infer<typeof cancelReasonSchema>;

/** What happened to a booking. Its status follows from these and the clock, so no job has to run. */
export const bookingFactsSchema = z.object({
  startsAt: instantSchema,
  memberJoined: z.boolean(),
  physioJoined: z.boolean(),
  cancelledBy: roleSchema.nullable(),
});
export type BookingFacts = z.infer<typeof bookingFactsSchema>;

export function cancelReasonAt(facts: BookingFacts, now: Date): CancelReason | null {
  if (facts.cancelledBy) return `by_${facts.cancelledBy}`;
  const waitedInVain = facts.memberJoined && !facts.physioJoined && slotHasEnded(facts.startsAt, now);
  return waitedInVain ? 'physio_absent' : null;
}

export function bookingStatusAt(facts: BookingFacts, now: Date): BookingStatus {
  if (cancelReasonAt(facts, now)) return 'cancelled';
  if (!facts.memberJoined) {
    return minutesSinceStart(facts.startsAt, now) >= NO_SHOW_MINUTES ? 'no_show' : 'booked';
  }
  if (!facts.physioJoined) return 'booked';
  return slotHasEnded(facts.startsAt, now) ? 'completed' : 'in_call';
}

/** True until the consultation has an outcome. */
export function isBookingLive(facts: BookingFacts, now: Date): boolean {
  return ['booked', 'in_call'].includes(bookingStatusAt(facts, now));
}
