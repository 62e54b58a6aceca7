import * as z from 'zod';
import { instantSchema, localDateSchema } from '../calendar';
import { exerciseIdSchema } from '../content/exercise';
import { painLevelSchema } from '../intake/answers';
import { dayNumberSchema } from '../plan/weeks';

export const MAX_PAIN_EVENTS = 200;
export const MAX_ACTIVE_SECONDS = 24 * 60 * 60;

export const painEventSchema = z.strictObject({
  id: z.uuid(),
  exerciseId: exerciseIdSchema,
  /** Null when there was nothing easier and the exercise was skipped. */
  replacementId: exerciseIdSchema.nullable(),
  at: instantSchema,
});
export type PainEvent = z.infer<typeof painEventSchema>;

export const sessionLogSchema = z.strictObject({
  id: z.uuid(),
  /** Grows each time the phone saves this log, so that a late copy never undoes a newer one. */
  revision: z.int().min(1).max(1_000_000),
  planId: z.uuid(),
  dayNumber: dayNumberSchema,
  /** The phone's date at the start. */
  localDate: localDateSchema,
  startedAt: instantSchema,
  /** Null when the session was ended early or is still running. */
  finishedAt: instantSchema.nullable(),
  activeSeconds: z.int().min(0).max(MAX_ACTIVE_SECONDS),
  painAfter: painLevelSchema.nullable(),
  swappedExerciseIds: z.array(exerciseIdSchema).max(MAX_PAIN_EVENTS),
  painEvents: z.array(painEventSchema).max(MAX_PAIN_EVENTS),
});
export type SessionLog = z.infer<typeof sessionLogSchema>;

/** A finished copy beats an unfinished one. Between equals, the later revision wins. */
export function supersedes(incoming: SessionLog, stored: SessionLog): boolean {
  const finishedGap = Number(incoming.finishedAt !== null) - Number(stored.finishedAt !== null);
  return (finishedGap || incoming.revision - stored.revision) > 0;
}

export function oldestFirst<Log extends Pick<SessionLog, 'startedAt'>>(logs: readonly Log[]): Log[] {
  return [...logs].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
}

/** The best copy of each log, oldest first. */
export function mergeLogs(...sources: readonly (readonly SessionLog[])[]): SessionLog[] {
  const best = new Map<string, SessionLog>();
  for (const log of sources.flat()) {
    const known = best.get(log.id);
    if (!known || supersedes(log, known)) best.set(log.id, log);
  }
  return oldestFirst([...best.values()]);
}
