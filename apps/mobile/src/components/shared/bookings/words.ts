import type { AccountRole, ConsultBooking, Instant } from '@back-and-neck/domain';
import { format } from 'date-fns/format';

/** All in the phone's own zone. */
export const clockTime = (moment: Instant | Date): string => format(moment, 'HH:mm');
export const longDate = (moment: Instant | Date): string => format(moment, 'EEEE d MMMM');
export const dateAndTime = (moment: Instant): string => `${longDate(moment)}, ${clockTime(moment)}`;

export const UNNAMED_PHYSIO = 'Physiotherapist';

export function otherName({ withName }: ConsultBooking, viewer: AccountRole): string {
  return withName ?? (viewer === 'member' ? UNNAMED_PHYSIO : 'Member');
}
