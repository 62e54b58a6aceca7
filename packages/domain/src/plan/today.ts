import { exerciseIn, totalSeconds, type Exercise } from '../content/exercise';
import type { PlanContent, PlanDay } from './generate';
import type { PlanStanding } from './standing';

export interface PlanGates {
  standing: PlanStanding;
  unlocked: boolean;
  /** Anything but null while a stopped intake holds the plan. */
  hold: object | null;
}

export type TodayMode = 'on_hold' | 'complete' | 'locked' | 'done' | 'ready';

/** Safety comes first, and a finished plan stays readable without a subscription. */
export function todayMode({ standing, unlocked, hold }: PlanGates): TodayMode {
  if (hold) return 'on_hold';
  if (standing.status !== 'active') return 'complete';
  if (!unlocked) return 'locked';
  return standing.startableDays.includes(standing.dayNumber) ? 'ready' : 'done';
}

export function mayStartDay({ standing, unlocked, hold }: PlanGates, dayNumber: number): boolean {
  return unlocked && !hold && standing.startableDays.includes(dayNumber);
}

/** Future days show titles only. Without a subscription, only Day 1 and the days that were done show more. */
export function showsExercises({ standing, unlocked }: PlanGates, dayNumber: number): boolean {
  const status = standing.days[dayNumber - 1]?.status;
  return status === 'done' || (status !== 'locked' && (unlocked || dayNumber === 1));
}

export interface DayOutline extends PlanDay {
  exercises: Exercise[];
  minutes: number;
  needs: Exercise['needs'];
}

export function outlineOfDay(content: PlanContent, dayNumber: number): DayOutline {
  const day = content.days[dayNumber - 1];
  if (!day) throw new Error('A plan has no such day');
  const exercises = day.exerciseIds.map((id) => exerciseIn(content.exercises, id));
  return {
    ...day,
    exercises,
    minutes: Math.round(totalSeconds(content.exercises, day.exerciseIds) / 60),
    needs: [...new Set(exercises.flatMap(({ needs }) => needs))].sort(),
  };
}

export function countDone(days: PlanStanding['days']): number {
  return days.filter(({ status }) => status === 'done').length;
}
