import type { PushService } from './types';

/** A closed tab can't show a reminder, so the browser schedules none and the screens say so. */
export const pushService: PushService = {
  getPermission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  getToken: async () => null,
  scheduleDaily: async () => undefined,
  cancelAll: async () => undefined,
  onTap: () => () => undefined,
};
