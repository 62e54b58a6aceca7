import { createHmac } from 'node:crypto';
import type { RoomEntry } from '@back-and-neck/domain';
import { addHours } from 'date-fns/addHours';
import { getUnixTime } from 'date-fns/getUnixTime';
import { settingsError, type Config } from '../../config';

/** A mistake here would otherwise show only as calls that never connect. */
export function checkTurnSettings({ TURN_URLS, TURN_SECRET }: Config): void {
  if (!TURN_URLS.every((url) => /^turns?:[^\s/]+$/.test(url))) {
    throw settingsError(['TURN_URLS: Expected addresses such as turn:turn.example.org:3478']);
  }
  if (TURN_URLS.length > 0 !== Boolean(TURN_SECRET))
    throw settingsError(['TURN_URLS, TURN_SECRET: Set both or neither']);
}

/** Short-lived credentials in the form that coturn checks with `use-auth-secret`. They outlast any call. */
export function turnServers(
  { TURN_URLS, TURN_SECRET }: Config,
  roomId: string,
  now: Date,
): RoomEntry['iceServers'] {
  if (!TURN_SECRET) return [];
  const username = `${getUnixTime(addHours(now, 1))}:${roomId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');
  return [{ urls: TURN_URLS, username, credential }];
}
