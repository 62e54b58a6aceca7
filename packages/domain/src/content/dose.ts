import type { Exercise } from './exercise';

export const GET_READY_SECONDS = { samePosition: 5, newPosition: 12 } as const;
export const SWITCH_SIDES_SECONDS = 5;

export type Dose = Pick<Exercise, 'sides' | 'reps' | 'holdSeconds' | 'moveSeconds'>;

export function repSeconds(dose: Dose): number {
  return dose.moveSeconds + (dose.holdSeconds ?? 0);
}

/** From the first repetition to the last, with the switch of sides. */
export function doseSeconds(dose: Dose): number {
  const oneSide = (dose.reps ?? 1) * repSeconds(dose);
  if (dose.sides === 'none') return oneSide;
  return 2 * oneSide + (dose.sides === 'each' ? SWITCH_SIDES_SECONDS : 0);
}

/** For example "8 slow reps", "45 s" or "4 × 5 s, each side". */
export function describeDose({ reps, holdSeconds, sides }: Dose): string {
  const perSide = sides === 'none' ? '' : ', each side';
  if (reps === null) return `${holdSeconds} s${perSide}`;
  if (holdSeconds === null) return `${reps} slow reps${perSide}`;
  return `${reps} × ${holdSeconds} s${perSide}`;
}
