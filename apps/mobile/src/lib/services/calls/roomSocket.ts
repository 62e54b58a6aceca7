import {
  CALL_BEAT_MS,
  CALL_CLOSE_CODES,
  CONSULT_REFUSALS,
  roomMessageSchema,
  type CallSignal,
  type RoomEntry,
  type RoomMessage,
} from '@back-and-neck/domain';
import { ApiProblem } from '@/lib/api/problem';
import { enterRoom, ROOM_SOCKET_URL } from '@/lib/api/rooms';

const RETRY_MS = 1_500;
/** A socket that a change of network has killed stays open and silent. */
const SILENCE_MS = 3 * CALL_BEAT_MS;

const FINAL_CLOSES: Record<number, string> = {
  [CALL_CLOSE_CODES.roomClosed]: CONSULT_REFUSALS.room_closed,
  [CALL_CLOSE_CODES.replaced]: 'You joined this call somewhere else.',
};

interface RoomListener {
  onMessage(message: RoomMessage, entry: RoomEntry): void;
  /** The socket is down, and will be opened again. */
  onDrop(): void;
  onRefused(reason: string): void;
}

export interface RoomSocket {
  /** Dropped while the socket is down. Each new socket starts with a greeting, which makes up for it. */
  send(signal: CallSignal): void;
  close(): void;
}

/** Keeps a socket to the room open until it is closed or refused. */
export function openRoomSocket(roomId: string, listener: RoomListener): RoomSocket {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closed = false;

  function after(wait: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, wait);
  }

  function discard(): void {
    clearTimeout(timer);
    if (socket) socket.onmessage = socket.onclose = null;
    socket?.close();
    socket = null;
  }

  function fail(finalReason?: string): void {
    if (closed) return;
    discard();
    if (finalReason) return listener.onRefused(finalReason);
    listener.onDrop();
    after(RETRY_MS, connect);
  }

  function listen(entry: RoomEntry): void {
    if (closed) return;
    const opening = new WebSocket(ROOM_SOCKET_URL);
    socket = opening;
    after(SILENCE_MS, () => fail());
    opening.onopen = () => opening.send(entry.ticket);
    opening.onclose = ({ code }) => fail(FINAL_CLOSES[code]);
    opening.onmessage = ({ data }) => {
      after(SILENCE_MS, () => fail());
      const message = roomMessageSchema.safeParse(JSON.parse(data)).data;
      if (message) listener.onMessage(message, entry);
    };
  }

  function connect(): void {
    enterRoom(roomId).then(listen, (error: unknown) =>
      fail(error instanceof ApiProblem && !error.isTransient ? error.message : undefined),
    );
  }

  connect();
  return {
    send: (signal) => {
      if (socket?.readyState === WebSocket.OPEN) socket.send(JSON.stringify(signal));
    },
    close: () => {
      closed = true;
      discard();
    },
  };
}
