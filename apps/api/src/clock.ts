import { TZDate } from '@date-fns/tz';
import { localDateOf, type LocalDate } from '@back-and-neck/domain';

export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

/** The date on the wall in an IANA zone at `now`. */
export function localDateIn(zone: string, now: Date): LocalDate {
  return localDateOf(new TZDate(now, zone));
}

export function isTimeZone(name: string): boolean {
  if (!/^[A-Za-z][\w+/-]{0,63}$/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
