import { GET_READY_SECONDS } from '../content/dose';
import type { Exercise, ExerciseLibrary } from '../content/exercise';
import { suggestsHelp } from './machine';
import { currentBeat } from './readout';
import { exerciseAt, type PlayerState } from './state';
import type { Beat } from './timeline';

export interface SessionCue {
  words: string;
  /** A `change` cuts in, buzzes and is announced. A `count` is said only into silence. */
  weight: 'change' | 'count';
}

const change = (...parts: (string | false | undefined)[]): SessionCue => ({
  words: parts.filter(Boolean).join(' '),
  weight: 'change',
});

/** The first step gives the position and the second the movement. It says what the count has time for. */
function entryCue(state: PlayerState, { title, steps: [position, movement] }: Exercise): SessionCue {
  const afterPain = state.notice?.kind;
  const advice = [
    afterPain === 'skipped' && 'We will leave that one out. Let it settle.',
    afterPain !== undefined && suggestsHelp(state.log) && 'Consider stopping, and asking for advice.',
  ].filter(Boolean);
  const longCount = currentBeat(state).endMs >= GET_READY_SECONDS.newPosition * 1000;
  return change(
    ...advice,
    afterPain === 'eased' ? 'Here is an easier one:' : 'Get ready:',
    `${title}.`,
    longCount && position,
    advice.length === 0 && movement,
  );
}

function countWords({ kind, opensRep, rep, side }: Beat, { sides, reps }: Exercise): string {
  if (!opensRep) return kind === 'hold' ? 'Hold.' : 'Release.';
  if (sides === 'alternating' && side === 'right') return 'Right.';
  return `${rep === reps ? 'Last one' : rep}.${sides === 'alternating' ? ' Left.' : ''}`;
}

function beatCue(previous: Beat, beat: Beat, exercise: Exercise): SessionCue {
  if (beat.kind === 'switch') return change('Switch sides.');
  if (beat.kind === 'rest') return change('And rest.');
  if (beat.countdown === previous.countdown) return { words: countWords(beat, exercise), weight: 'count' };
  return change(beat.side ? `Begin on the ${beat.side}.` : 'Begin.', exercise.cue);
}

/** What to say when the player goes from one state to the next, so that it can be followed by ear. */
export function cueBetween(
  before: PlayerState | null,
  after: PlayerState,
  library: ExerciseLibrary,
): SessionCue | null {
  if (after.stage === 'rating') {
    if (before?.stage !== 'exercise') return null;
    return change(after.log.finishedAt !== null && 'That is all for this session.', 'How is your pain now?');
  }
  const exercise = exerciseAt(after, library);
  if (after.showingMistake) {
    return before?.showingMistake ? null : change('Avoid this:', exercise.mistake, exercise.fix);
  }
  if (after.paused) return before?.paused ? null : change('Paused.');
  if (before?.beats !== after.beats) return entryCue(after, exercise);
  if (before.paused) return change('Carry on.');
  const beat = currentBeat(after);
  const previous = currentBeat(before);
  return beat === previous ? null : beatCue(previous, beat, exercise);
}
