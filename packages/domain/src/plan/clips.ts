import { withVariants } from '../content/exercise';
import type { PlanContent } from './generate';
import type { PlanStanding } from './standing';

/** The clips of these days in the order of need: each demonstration first, then the variants and mistakes. */
export function clipKeysOfDays(content: PlanContent, dayNumbers: readonly number[]): string[] {
  const keys = dayNumbers.flatMap((dayNumber) => {
    const exercises = withVariants(content.exercises, content.days[dayNumber - 1]?.exerciseIds ?? []);
    return [
      ...exercises.map(({ videoKey }) => videoKey),
      ...exercises.map(({ mistakeVideoKey }) => mistakeVideoKey),
    ];
  });
  return [...new Set(keys)];
}

export interface WantedClips {
  /** Today's, tomorrow's and the earliest missed day's: worth fetching on any connection. */
  soon: string[];
  /** The whole plan's, nearest days first. */
  all: string[];
}

export function wantedClips(content: PlanContent, standing: PlanStanding): WantedClips {
  const { dayNumber, catchUpDay } = standing;
  const soonDays = [dayNumber, dayNumber + 1, catchUpDay ?? dayNumber];
  const planDays = content.days.map((day) => day.dayNumber);
  return {
    soon: clipKeysOfDays(content, soonDays),
    all: clipKeysOfDays(content, [...soonDays, ...planDays.slice(dayNumber), ...planDays]),
  };
}
