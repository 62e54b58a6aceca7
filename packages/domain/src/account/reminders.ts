import { hasAccess } from '../access/entitlement';
import type { Program } from '../api/program';
import { localDateOf, type LocalDate } from '../calendar';
import { dateOfDay, planStanding } from '../plan/standing';
import type { ReminderSlot } from './user';

export const REMINDER_TIMES: Record<ReminderSlot, string> = {
  morning: '08:00',
  midday: '12:30',
  evening: '19:00',
};

/** Built from the wall clock of the device's zone, so that it keeps its hour across a change of clocks. */
export function reminderMoment(date: LocalDate, slot: ReminderSlot): Date {
  return new Date(`${date}T${REMINDER_TIMES[slot]}:00`);
}

/** The dates that still get a reminder: every open day of a running plan, while access lasts. */
export function reminderDates(program: Program, now: Date): LocalDate[] {
  const { account, entitlement, latestIntake, plans, logs } = program;
  const [plan] = plans;
  const startDate = plan?.startDate;
  const isOnHold = latestIntake?.outcome === 'stopped';
  const isWanted = account.role === 'member' && account.reminderEnabled;
  if (!plan || !startDate || !isWanted || isOnHold || !hasAccess(entitlement, now)) return [];

  const standing = planStanding(plan, logs, localDateOf(now));
  if (standing.status !== 'active') return [];
  return standing.days
    .filter((day) => day.status !== 'done')
    .map((day) => dateOfDay(startDate, day.dayNumber))
    .filter((date) => {
      const moment = reminderMoment(date, account.reminderSlot);
      return moment > now && (entitlement.willRenew || hasAccess(entitlement, moment));
    });
}
