import {
  localDateOf,
  newSlotRefusal,
  noonOn,
  SLOT_MINUTES,
  type Instant,
  type LocalDate,
  type PhysioAgenda,
} from '@back-and-neck/domain';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

const USUAL_HOURS = { from: 8, until: 20 };

export interface TimeOfDay {
  startsAt: Instant;
  slot?: PhysioAgenda['slots'][number];
}

/** A date's slots, and each half hour at which one could be added, in the phone's zone. */
export function timesOfDay(
  date: LocalDate,
  slots: PhysioAgenda['slots'],
  allHours: boolean,
  now: Date,
): TimeOfDay[] {
  const day = { start: startOfDay(noonOn(date)), end: endOfDay(noonOn(date)) };
  const offered = slots.map((slot) => slot.startsAt);
  const free = eachMinuteOfInterval(day, { step: SLOT_MINUTES })
    .filter(
      (time) => allHours || (time.getHours() >= USUAL_HOURS.from && time.getHours() < USUAL_HOURS.until),
    )
    .map((time): TimeOfDay => ({ startsAt: time.toISOString() }))
    .filter(({ startsAt }) => newSlotRefusal(startsAt, offered, now) === null);
  const taken = slots
    .filter(({ startsAt }) => localDateOf(new Date(startsAt)) === date)
    .map((slot) => ({ startsAt: slot.startsAt, slot }));
  return [...free, ...taken].sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}
