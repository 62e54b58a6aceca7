import Bugsnag, { type Client, type Event } from '@bugsnag/expo';
import { currentUserId } from '@/lib/auth/account';

let client: Client | undefined;

function keepOnlyTheFault(event: Event): void {
  // Bugsnag would use the device's id for a missing user, and its server would record the address.
  event.setUser(currentUserId() || undefined);
  delete event.device.id;
  event.request = { clientIp: '[REDACTED]' };
  event.clearMetadata('device');
  // A message can quote the data that it failed on. The class and the stack find the fault without it.
  for (const error of event.errors) error.errorMessage = '';
}

/** Does nothing without a key. */
export function startCrashReports(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  const endpoint = process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT;
  if (!apiKey) return;
  client = Bugsnag.start({
    apiKey,
    ...(endpoint && { endpoints: { notify: endpoint, sessions: endpoint } }),
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    logger: null,
    onError: keepOnlyTheFault,
  });
}

export function reportCrash(error: Error): void {
  client?.notify(error);
}
