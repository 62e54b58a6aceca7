import type { AccountRole, ConsultBooking } from '@back-and-neck/domain';

export const UNNAMED_PHYSIO = 'Physiotherapist';

export function otherName({ withName }: ConsultBooking, viewer: AccountRole): string {
  return withName ?? (viewer === 'member' ? UNNAMED_PHYSIO : 'Member');
}
