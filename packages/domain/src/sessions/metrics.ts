import * as z from 'zod';
import { STOP_INTENSITY } from '../intake/screening';
import { PLAN_WEEKS, weekOfDay } from '../plan/weeks';
import { oldestFirst, type SessionLog } from './log';

export const HIGH_PAIN = 8;

export const weekFiguresSchema = z.object({
  week: z.int(),
  daysDone: z.int(),
  /** Null for a week with no rating. */
  averagePain: z.number().nullable(),
});
export type WeekFigures = z.infer<typeof weekFiguresSchema>;

/** The ratings that were given, oldest first. */
export function painRatings(logs: readonly SessionLog[]): number[] {
  return oldestFirst(logs).flatMap((log) => log.painAfter ?? []);
}

export function weeklyFigures(planId: string, logs: readonly SessionLog[]): WeekFigures[] {
  return Array.from({ length: PLAN_WEEKS }, (_, index) => {
    const week = index + 1;
    const weekLogs = logs.filter((log) => log.planId === planId && weekOfDay(log.dayNumber) === week);
    const ratings = painRatings(weekLogs);
    return {
      week,
      daysDone: new Set(weekLogs.filter((log) => log.finishedAt).map((log) => log.dayNumber)).size,
      averagePain: ratings.length ? ratings.reduce((sum, rating) => sum + rating) / ratings.length : null,
    };
  });
}

export function minutesMoved(logs: readonly SessionLog[]): number {
  return Math.round(logs.reduce((sum, log) => sum + log.activeSeconds, 0) / 60);
}

/** Why the member should hear "see a doctor", going by the latest ratings across all their plans. */
export function doctorAdviceReason(logs: readonly SessionLog[]): 'high_twice' | 'severe' | null {
  const [latest = 0, previous = 0] = painRatings(logs).reverse();
  if (latest >= HIGH_PAIN && previous >= HIGH_PAIN) return 'high_twice';
  return latest >= STOP_INTENSITY ? 'severe' : null;
}

/** How many times "It hurts" was pressed on each exercise. */
export function hurtCounts(logs: readonly SessionLog[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { exerciseId } of logs.flatMap((log) => log.painEvents)) {
    counts.set(exerciseId, (counts.get(exerciseId) ?? 0) + 1);
  }
  return counts;
}
