import { createHmac } from 'node:crypto';
import type { RoomEntry } from '@back-and-neck/domain';
import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { Config } from '../../config';

/** Short-lived credentials in the form that coturn checks with `use-auth-secret`. They outlast any call. */
export function turnServers(
  { TURN_URLS, TURN_SECRET }: Config,
  roomId: string,
  now: Date,
): RoomEntry['iceServers'] {
  if (TURN_URLS.length === 0 || !TURN_SECRET) return [];
  const username = `${getUnixTime(addHours(now, 1))}:${roomId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URLS, username, credential }];
}
