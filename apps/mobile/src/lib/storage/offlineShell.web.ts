/** Browsers offer service workers only on https and localhost. Elsewhere the app still runs online. */
export function keepShellOffline(): void {
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
