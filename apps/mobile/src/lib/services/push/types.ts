import type { LocalDate, ReminderSlot } from '@back-and-neck/domain';

/** `unavailable` is the browser, which has no reminders. Android says `denied` before it has ever asked. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** For remote push. Null while reminders are local. */
  getToken(): Promise<string | null>;
  /** Leaves exactly one reminder on each of `dates`, and none on any other. */
  scheduleDaily(slot: ReminderSlot, timezone: string, dates: readonly LocalDate[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also hears the tap that launched the app. Returns a function that stops listening. */
  onTap(listener: () => void): () => void;
}
