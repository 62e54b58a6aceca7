import { CALL_SOCKET_PATH, roomEntrySchema, type RoomEntry } from '@back-and-neck/domain';
import { SERVER_ORIGIN } from './address';
import { callApi } from './client';

export const ROOM_SOCKET_URL = `${SERVER_ORIGIN.replace(/^http/, 'ws')}${CALL_SOCKET_PATH}`;

/** Also records that the caller came, so a member who got this far is never a no-show. */
export function enterRoom(roomId: string): Promise<RoomEntry> {
  return callApi('POST', `/rooms/${encodeURIComponent(roomId)}/entry`, { reply: roomEntrySchema });
}
