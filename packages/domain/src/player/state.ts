import * as z from 'zod';
import { localDateOf } from '../calendar';
import { GET_READY_SECONDS } from '../content/dose';
import { exerciseIdSchema, exerciseIn, type Exercise, type ExerciseLibrary } from '../content/exercise';
import type { PlanDay } from '../plan/generate';
import { sessionLogSchema } from '../sessions/log';
import { exerciseBeats, type Beat } from './timeline';

/** What outlives a kill of the app: enough to go on from the start of the same exercise. */
export const sessionPlaceSchema = z
  .object({
    log: sessionLogSchema,
    /** The day's exercises, with easier versions where they were taken. */
    exerciseIds: z.array(exerciseIdSchema),
    index: z.int().min(0),
    stage: z.enum(['exercise', 'rating']),
  })
  .refine(({ index, exerciseIds }) => index < exerciseIds.length);
export type SessionPlace = z.infer<typeof sessionPlaceSchema>;

export interface PlayerNotice {
  kind: 'eased' | 'skipped' | 'fix';
  /** The exercise that hurt, or whose mistake was shown. */
  exerciseId: string;
}

export interface PlayerState extends SessionPlace {
  /** Of the current exercise. */
  beats: Beat[];
  elapsedMs: number;
  activeMs: number;
  /** The reading of the steady clock that `elapsedMs` is true for. */
  clockMs: number;
  paused: boolean;
  showingMistake: boolean;
  notice: PlayerNotice | null;
  lastPress: { button: string; clockMs: number } | null;
}

export interface PlayerContext {
  library: ExerciseLibrary;
  /** A steady clock times the session, so that setting the phone's clock cannot skip or stall it. */
  clockMs: number;
  now: Date;
  newId: () => string;
}

export function exerciseAt(place: SessionPlace, library: ExerciseLibrary, index = place.index): Exercise {
  return exerciseIn(library, place.exerciseIds[index] ?? '');
}

export function isTiming(state: PlayerState): boolean {
  return state.stage === 'exercise' && !state.paused && !state.showingMistake;
}

/** The member is wherever they were, so they get the long count. */
export function continueFromPlace(place: SessionPlace, context: PlayerContext): PlayerState {
  return {
    ...place,
    beats: exerciseBeats(exerciseAt(place, context.library), GET_READY_SECONDS.newPosition),
    elapsedMs: 0,
    activeMs: place.log.activeSeconds * 1000,
    clockMs: context.clockMs,
    paused: false,
    showingMistake: false,
    notice: null,
    lastPress: null,
  };
}

/** `exerciseIds` are the day's own, or those of an accepted offer of easier versions. */
export function beginSession(
  planId: string,
  day: Pick<PlanDay, 'dayNumber' | 'exerciseIds'>,
  exerciseIds: string[],
  context: PlayerContext,
): PlayerState {
  const log = {
    id: context.newId(),
    revision: 1,
    planId,
    dayNumber: day.dayNumber,
    localDate: localDateOf(context.now),
    startedAt: context.now.toISOString(),
    finishedAt: null,
    activeSeconds: 0,
    painAfter: null,
    swappedExerciseIds: [...new Set(day.exerciseIds.filter((id, index) => id !== exerciseIds[index]))],
    painEvents: [],
  };
  return continueFromPlace({ log, exerciseIds, index: 0, stage: 'exercise' }, context);
}
