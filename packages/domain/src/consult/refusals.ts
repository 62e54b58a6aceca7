import { CANCEL_NOTICE_HOURS, JOIN_EARLY_MINUTES, MAX_LIVE_BOOKINGS } from './permissions';
import { SLOT_HORIZON_DAYS } from './slots';
import { NO_SHOW_MINUTES } from './status';

/** The code and message of each 409 reply about consultations. */
export const CONSULT_REFUSALS = {
  slot_taken: 'Slot just taken',
  slot_in_past: 'That time has already passed.',
  slot_too_far: `Slots can be at most ${SLOT_HORIZON_DAYS} days ahead.`,
  slot_overlaps: 'That time overlaps one of your slots.',
  slot_booked: 'This slot is booked. Cancel the booking first.',
  booking_overlaps: 'You already have a consultation at that time.',
  too_many_bookings: `You can hold ${MAX_LIVE_BOOKINGS} upcoming consultations at a time.`,
  cancel_too_late: `A booking can be cancelled until ${CANCEL_NOTICE_HOURS} hours before it starts.`,
  cancel_closed: 'This consultation has already begun or ended.',
  not_a_no_show: `A no-show is a member who has not joined ${NO_SHOW_MINUTES} minutes after the start.`,
  room_not_open: `The call opens ${JOIN_EARLY_MINUTES} minutes before the start.`,
  room_closed: 'This consultation has ended or was cancelled.',
} as const;
export type ConsultRefusal = keyof typeof CONSULT_REFUSALS;
