import * as z from 'zod';
import { displayNameSchema } from '../account/user';
import { instantSchema } from '../calendar';
import { slotSchema } from './slots';
import { bookingFactsSchema, bookingStatusSchema, cancelReasonSchema } from './status';

/** It carries its facts, so that the app can move the status on with its own clock. */
export const bookingSchema = bookingFactsSchema.extend({
  id: z.uuid(),
  roomId: z.uuid(),
  status: bookingStatusSchema,
  cancelReason: cancelReasonSchema.nullable(),
  /** The name of the person whom the caller will meet, if they gave one. */
  withName: z.string().nullable(),
});
export type ConsultBooking = z.infer<typeof bookingSchema>;

export const physioOfferSchema = z.object({
  id: z.uuid(),
  name: z.string().nullable(),
  slots: z.array(slotSchema),
});
export type PhysioOffer = z.infer<typeof physioOfferSchema>;

/** `GET /consultations`: a member's bookings and the open slots, each earliest first. */
export const consultationsSchema = z.object({
  bookings: z.array(bookingSchema),
  physios: z.array(physioOfferSchema),
});
export type Consultations = z.infer<typeof consultationsSchema>;

/** `POST /bookings`. A name replaces the account's, null removes it, and none leaves it as it is. */
export const bookingRequestSchema = z.strictObject({
  slotId: z.uuid(),
  displayName: displayNameSchema.nullish(),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

/** `POST /availability`. */
export const slotRequestSchema = z.strictObject({ startsAt: instantSchema });

/** `GET /agenda`: a physiotherapist's bookings and slots that have not ended, earliest first. */
export const agendaSchema = z.object({
  bookings: z.array(bookingSchema),
  slots: z.array(slotSchema.extend({ booked: z.boolean() })),
});
export type PhysioAgenda = z.infer<typeof agendaSchema>;
