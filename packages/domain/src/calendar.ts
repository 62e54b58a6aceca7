import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import * as z from 'zod';

/** A date on a wall calendar, as `YYYY-MM-DD`. It has no zone. */
export const localDateSchema = z.iso.date().regex(/^2/, 'Expected a date from the year 2000 on');
export type LocalDate = string;

/** A moment in UTC, as `Date.toISOString` writes it, so that two of them compare as text. */
export const instantSchema = z.iso
  .datetime({ precision: 3 })
  .regex(/^2/, 'Expected a time from the year 2000 on');
export type Instant = string;

/** The date that the device's own clock shows at `moment`. */
export function localDateOf(moment: Date): LocalDate {
  return lightFormat(moment, 'yyyy-MM-dd');
}

/** Noon on `date` in the device's zone: no change of clocks moves it to another date. */
export function noonOn(date: LocalDate): Date {
  return new Date(`${date}T12:00:00`);
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return localDateOf(addDays(noonOn(date), days));
}

export function datesBetween(earlier: LocalDate, later: LocalDate): number {
  return differenceInCalendarDays(noonOn(later), noonOn(earlier));
}
