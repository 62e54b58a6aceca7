import { bookingStatusAt, cancelReasonAt, canReadMember, type ConsultBooking } from '@back-and-neck/domain';
import type { Party, StoredBooking } from './queries';

export function presentBooking(booking: StoredBooking, viewer: Party, now: Date): ConsultBooking {
  const { id, roomId, startsAt, memberJoined, physioJoined, cancelledBy, withName } = booking;
  return {
    id,
    roomId,
    startsAt,
    memberJoined,
    physioJoined,
    cancelledBy,
    status: bookingStatusAt(booking, now),
    cancelReason: cancelReasonAt(booking, now),
    withName: viewer.role === 'member' || canReadMember(booking, now) ? withName : null,
  };
}
