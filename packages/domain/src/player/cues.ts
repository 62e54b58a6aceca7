import type { BodyPosition, Exercise, ExerciseLibrary } from '../content/exercise';
import { suggestsHelp } from './machine';
import { currentBeat } from './readout';
import { exerciseAt, type PlayerState } from './state';
import type { Beat } from './timeline';

export interface SessionCue {
  words: string;
  /** A `change` cuts in, buzzes and is announced. A `count` is said only into silence. */
  weight: 'change' | 'count';
}

export const POSITION_PROMPTS: Record<BodyPosition, string> = {
  standing: 'Stand tall.',
  sitting: 'Sit on a firm chair.',
  half_kneeling: 'Kneel on one knee.',
  all_fours: 'Come onto hands and knees.',
  face_down: 'Lie face down.',
  side_lying: 'Lie on your side.',
  on_back: 'Lie on your back.',
};

const change = (...parts: (string | false)[]): SessionCue => ({
  words: parts.filter(Boolean).join(' '),
  weight: 'change',
});

function entryCue(state: PlayerState, exercise: Exercise): SessionCue {
  const afterPain = state.notice?.kind;
  return change(
    afterPain === 'skipped' && 'We will leave that one out. Breathe, and let it settle.',
    afterPain !== undefined && suggestsHelp(state.log) && 'Consider stopping, and asking for advice.',
    afterPain === 'eased' ? 'Here is an easier one:' : 'Get ready:',
    `${exercise.title}.`,
    POSITION_PROMPTS[exercise.position],
  );
}

function countWords({ kind, opensRep, rep, side }: Beat, { sides, reps }: Exercise): string {
  if (!opensRep) return kind === 'hold' ? 'Hold.' : 'Release.';
  if (sides === 'alternating' && side === 'right') return 'Right.';
  return `${rep === reps ? 'Last one' : rep}.${sides === 'alternating' ? ' Left.' : ''}`;
}

function beatCue(beat: Beat, exercise: Exercise): SessionCue {
  if (beat.kind === 'switch') return change('Switch sides.');
  if (beat.kind === 'rest') return change('And rest.');
  if (beat.startMs !== beat.countdown.startMs) return { words: countWords(beat, exercise), weight: 'count' };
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
  return beat === currentBeat(before) ? null : beatCue(beat, exercise);
}
