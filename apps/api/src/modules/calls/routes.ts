import {
  CALL_SOCKET_PATH,
  canJoinCall,
  idParamsSchema,
  isBookingLive,
  roomEntrySchema,
} from '@back-and-neck/domain';
import type { Routes } from '../../context';
import { presentBooking } from '../bookings/present';
import { changeBooking } from '../bookings/queries';
import { conflict } from '../bookings/refuse';
import { openRelay } from './relay';
import { serveSeat } from './seat';
import { signTicket } from './tickets';
import { checkTurnSettings, turnServers } from './turn';

export const callRoutes: Routes = async (app) => {
  checkTurnSettings(app.config);
  const relay = await openRelay(app);

  app.post(
    '/rooms/:id/entry',
    {
      schema: {
        summary: 'Record that the caller came to a call, and get a ticket for its socket',
        params: idParamsSchema,
        response: { 200: roomEntrySchema },
      },
    },
    async ({ caller, params }) => {
      const now = app.clock();
      const { id, role } = caller;
      const booking = await changeBooking(app.db, caller, { roomId: params.id }, (found) => {
        if (!canJoinCall(found, now))
          throw conflict(isBookingLive(found, now) ? 'room_not_open' : 'room_closed');
        return found[`${role}Joined`] ? null : { [`${role}JoinedAt`]: now.toISOString() };
      });
      return {
        booking: presentBooking(booking, caller, now),
        role,
        ticket: await signTicket(app, { id, role, roomId: booking.roomId }),
        iceServers: turnServers(app.config, booking.roomId, now),
      };
    },
  );

  // Public, because a browser can give a WebSocket no header. The ticket stands in for sign-in.
  app.get(CALL_SOCKET_PATH, { websocket: true, config: { public: true }, schema: { hide: true } }, (socket) =>
    serveSeat(app, relay, socket),
  );
};
