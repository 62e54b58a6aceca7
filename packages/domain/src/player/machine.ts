import { GET_READY_SECONDS } from '../content/dose';
import { MAX_ACTIVE_SECONDS, MAX_PAIN_EVENTS, type SessionLog } from '../sessions/log';
import { exerciseAt, isTiming, type PlayerContext, type PlayerState } from './state';
import { exerciseBeats } from './timeline';

export type PlayerAction =
  | { type: 'tick' | 'pause' | 'resume' | 'showMistake' | 'closeMistake' | 'next' | 'back' | 'hurt' | 'end' }
  | { type: 'rate'; pain: number | null };

export const DOUBLE_TAP_MS = 400;
const PRESSES_BEFORE_SUGGESTION = 3;

/** True from the third "It hurts" of a session on. */
export function suggestsHelp(log: Pick<SessionLog, 'painEvents'>): boolean {
  return log.painEvents.length >= PRESSES_BEFORE_SUGGESTION;
}

/** A new revision of the log is the sign that there is something to save. */
function record(state: PlayerState, change: Partial<SessionLog> = {}): PlayerState {
  const activeSeconds = Math.min(Math.round(state.activeMs / 1000), MAX_ACTIVE_SECONDS);
  return { ...state, log: { ...state.log, ...change, activeSeconds, revision: state.log.revision + 1 } };
}

function toRating(state: PlayerState, finishedAt: string | null): PlayerState {
  return record({ ...state, stage: 'rating', showingMistake: false, notice: null }, { finishedAt });
}

function enter(
  state: PlayerState,
  index: number,
  context: PlayerContext,
  { exerciseIds = state.exerciseIds, longCount = false } = {},
): PlayerState {
  if (index === exerciseIds.length) return toRating(state, context.now.toISOString());
  const moved = { ...state, exerciseIds, index };
  const exercise = exerciseAt(moved, context.library);
  const staysPut = !longCount && exercise.position === exerciseAt(state, context.library).position;
  return record({
    ...moved,
    beats: exerciseBeats(exercise, GET_READY_SECONDS[staysPut ? 'samePosition' : 'newPosition']),
    elapsedMs: 0,
    paused: false,
    showingMistake: false,
    notice: null,
  });
}

/** Time left over at an exercise's end goes to the next, so late ticks never add up. */
function catchUp(before: PlayerState, context: PlayerContext): PlayerState {
  let state = { ...before, clockMs: context.clockMs };
  let dueMs = context.clockMs - before.clockMs;
  while (isTiming(state) && dueMs > 0) {
    const leftMs = (state.beats.at(-1)?.endMs ?? 0) - state.elapsedMs;
    const spentMs = Math.min(dueMs, leftMs);
    state = { ...state, elapsedMs: state.elapsedMs + spentMs, activeMs: state.activeMs + spentMs };
    if (spentMs === leftMs) state = enter(state, state.index + 1, context);
    dueMs -= spentMs;
  }
  return state;
}

function hurt(state: PlayerState, context: PlayerContext): PlayerState {
  const { id: exerciseId, easierVariantId: replacementId } = exerciseAt(state, context.library);
  const event = { id: context.newId(), exerciseId, replacementId, at: context.now.toISOString() };
  const swapped = new Set([...state.log.swappedExerciseIds, ...(replacementId ? [exerciseId] : [])]);
  const log = {
    ...state.log,
    painEvents: [...state.log.painEvents, event].slice(0, MAX_PAIN_EVENTS),
    swappedExerciseIds: [...swapped].slice(0, MAX_PAIN_EVENTS),
  };
  // Advice takes a while to hear, so it comes with the long count.
  const moved = replacementId
    ? enter({ ...state, log }, state.index, context, {
        exerciseIds: state.exerciseIds.map((id, index) => (index === state.index ? replacementId : id)),
        longCount: suggestsHelp(log),
      })
    : enter({ ...state, log }, state.index + 1, context, { longCount: true });
  return { ...moved, notice: { kind: replacementId ? 'eased' : 'skipped', exerciseId } };
}

function press(state: PlayerState, button: 'next' | 'back' | 'hurt', context: PlayerContext): PlayerState {
  const { lastPress, clockMs } = state;
  if (lastPress?.button === button && clockMs - lastPress.clockMs < DOUBLE_TAP_MS) return state;
  const pressed = { ...state, lastPress: { button, clockMs } };
  if (button === 'hurt') return hurt(pressed, context);
  return enter(pressed, button === 'next' ? state.index + 1 : Math.max(0, state.index - 1), context);
}

function apply(state: PlayerState, action: PlayerAction, context: PlayerContext): PlayerState {
  if (state.stage === 'rating') {
    return action.type === 'rate' ? record(state, { painAfter: action.pain }) : state;
  }
  switch (action.type) {
    case 'next':
    case 'back':
    case 'hurt':
      return press(state, action.type, context);
    case 'pause':
      return { ...(state.paused ? state : record(state)), paused: true, showingMistake: false };
    case 'resume':
      return { ...state, paused: false, showingMistake: false };
    case 'showMistake':
      return { ...state, showingMistake: true };
    case 'closeMistake': {
      const exerciseId = exerciseAt(state, context.library).id;
      return state.showingMistake
        ? { ...state, showingMistake: false, notice: { kind: 'fix', exerciseId } }
        : state;
    }
    case 'end':
      return toRating(state, null);
    default:
      return state;
  }
}

/** The whole logic of the player. */
export function stepPlayer(state: PlayerState, action: PlayerAction, context: PlayerContext): PlayerState {
  // A press is about the exercise on screen, even if its time ran out since the last tick.
  const caughtUp = catchUp(state, context);
  const outran = caughtUp.index !== state.index || caughtUp.stage !== state.stage;
  const aboutShown = action.type === 'hurt' || action.type === 'next';
  return apply(outran && aboutShown ? { ...state, clockMs: context.clockMs } : caughtUp, action, context);
}
