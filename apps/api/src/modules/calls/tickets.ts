import { roleSchema } from '@back-and-neck/domain';
import { addMinutes } from 'date-fns/addMinutes';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import * as z from 'zod';

const KEY_PURPOSE = 'call-ticket';

const ticketSchema = z.object({ id: z.uuid(), role: roleSchema, roomId: z.uuid() });
export type Ticket = z.infer<typeof ticketSchema>;

/** Lets one person open the socket of one room within a minute, on any server. */
export function signTicket(app: FastifyInstance, ticket: Ticket): Promise<string> {
  return new SignJWT(ticket)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(addMinutes(app.clock(), 1))
    .sign(app.keyFor(KEY_PURPOSE));
}

export function readTicket(app: FastifyInstance, text: string): Promise<Ticket | null> {
  return jwtVerify(text, app.keyFor(KEY_PURPOSE), { currentDate: app.clock(), algorithms: ['HS256'] }).then(
    ({ payload }) => ticketSchema.parse(payload),
    () => null,
  );
}
