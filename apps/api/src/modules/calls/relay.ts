import { EventEmitter } from 'node:events';
import type { AccountRole, RoomMessage } from '@back-and-neck/domain';
import type { FastifyInstance } from 'fastify';
import { notify } from '../../db/database';
import { joinParts, splitIntoParts } from './parts';

const CHANNEL = 'call_signals';

export interface Envelope {
  roomId: string;
  from: AccountRole;
  /** Names one socket. */
  seatId: string;
  message: RoomMessage;
}

export interface Relay {
  publish(envelope: Envelope): Promise<void>;
  /** Every server hears a room's envelopes in the same order, its own among them. */
  rooms: EventEmitter<Record<string, [Envelope]>>;
}

/** Carries signals between servers. Nothing is stored, since signals hold network addresses. */
export async function openRelay(app: FastifyInstance): Promise<Relay> {
  const rooms: Relay['rooms'] = new EventEmitter();
  await app.subscribe(
    CHANNEL,
    joinParts((text) => {
      const envelope = JSON.parse(text) as Envelope;
      rooms.emit(envelope.roomId, envelope);
    }),
  );
  return {
    rooms,
    publish: (envelope) =>
      app.db.transaction(async (tx) => {
        for (const part of splitIntoParts(JSON.stringify(envelope))) await notify(tx, CHANNEL, part);
      }),
  };
}
