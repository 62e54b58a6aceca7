import type { Exercise } from '../content/exercise';
import type { PlayerState } from './state';
import type { Beat } from './timeline';

type Playhead = Pick<PlayerState, 'beats' | 'elapsedMs'>;

export function currentBeat({ beats, elapsedMs }: Playhead): Beat {
  const beat = beats.find(({ endMs }) => elapsedMs < endMs) ?? beats.at(-1);
  if (!beat) throw new Error('An exercise has no time');
  return beat;
}

/** What the timer shows. */
export function secondsLeft(playhead: Playhead): number {
  return Math.ceil((currentBeat(playhead).countdown.endMs - playhead.elapsedMs) / 1000);
}

/** Until the timer's next second or the next beat, so that nothing wakes in between. */
export function msUntilChange(playhead: Playhead): number {
  const { endMs, countdown } = currentBeat(playhead);
  const nextSecondMs = countdown.endMs - (secondsLeft(playhead) - 1) * 1000;
  return Math.ceil(Math.min(endMs, nextSecondMs) - playhead.elapsedMs);
}

/** The latest beat at which the clip starts over. It holds one repetition, or a left and a right one. */
export function clipStartBeat(playhead: Playhead, exercise: Pick<Exercise, 'sides'>): Beat {
  const startsClip = ({ kind, opensRep, side }: Beat): boolean =>
    kind === 'ready' ||
    kind === 'switch' ||
    (opensRep && !(exercise.sides === 'alternating' && side === 'right'));
  const begun = playhead.beats.filter((beat) => beat.startMs <= playhead.elapsedMs && startsClip(beat));
  return begun.at(-1) ?? currentBeat(playhead);
}

const SIDE_LABELS = { left: 'Left side', right: 'Right side' } as const;

/** For example "Left side · 3 of 4". */
export function describeBeat({ kind, side, rep }: Beat, { reps }: Pick<Exercise, 'reps'>): string {
  if (kind === 'ready') return 'Get ready';
  if (kind === 'switch') return 'Switch sides';
  if (kind === 'rest') return 'Rest';
  return (
    [side && SIDE_LABELS[side], rep && `${side ? '' : 'Rep '}${rep} of ${reps}`]
      .filter(Boolean)
      .join(' · ') || 'Nice and easy'
  );
}

/** For example "0:56". */
export function describeCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
