import { datesBetween, shiftDate, type Instant, type LocalDate } from '../calendar';
import type { SessionLog } from '../sessions/log';
import { PLAN_DAYS } from './weeks';

export type DayStatus = 'done' | 'missed' | 'today' | 'locked';
export type PlanStatus = 'active' | 'completed' | 'replaced';

export interface PlanTimeline {
  id: string;
  /** Null while the plan waits on Day 1 for access to open. */
  startDate: LocalDate | null;
  /** The date of the retake that replaced it. */
  replacedOn: LocalDate | null;
}

export interface DayStanding {
  dayNumber: number;
  status: DayStatus;
  completedAt: Instant | null;
}

export interface PlanStanding {
  status: PlanStatus;
  /** At least 1, and past 28 once the plan is over. */
  dayNumber: number;
  days: DayStanding[];
  /** The earliest missed day, while catching up is open. */
  catchUpDay: number | null;
  /** The days that may be started now: at most the earliest missed day and today. */
  startableDays: number[];
  /** True in the last days, when the member should hear that catching up ends with the plan. */
  catchUpClosesSoon: boolean;
  /** True after two finished sessions on this date. */
  restAdvised: boolean;
}

type DayLog = Pick<SessionLog, 'planId' | 'dayNumber' | 'finishedAt' | 'localDate'>;

const CATCH_UP_WARNING_DAY = 26;
const SESSIONS_BEFORE_REST = 2;

export function dateOfDay(startDate: LocalDate, dayNumber: number): LocalDate {
  return shiftDate(startDate, dayNumber - 1);
}

function firstFinishByDay(planId: string, logs: readonly DayLog[]): Map<number, Instant> {
  const finishes = new Map<number, Instant>();
  for (const { dayNumber, finishedAt } of logs.filter((log) => log.planId === planId)) {
    const known = finishes.get(dayNumber);
    if (finishedAt && (!known || finishedAt < known)) finishes.set(dayNumber, finishedAt);
  }
  return finishes;
}

function openDayStatus(day: number, currentDay: number, planStatus: PlanStatus): DayStatus {
  if (day < currentDay) return 'missed';
  return day === currentDay && planStatus === 'active' ? 'today' : 'locked';
}

/** Every day's status and the plan's. Nothing here is stored, so a wrong clock does no lasting harm. */
export function planStanding(plan: PlanTimeline, logs: readonly DayLog[], today: LocalDate): PlanStanding {
  const finishes = firstFinishByDay(plan.id, logs);
  const dayNumber = plan.startDate
    ? Math.max(1, datesBetween(plan.startDate, plan.replacedOn ?? today) + 1)
    : 1;
  // Travel can turn the date back by one. A last day done any earlier came from a wrong clock.
  const lastDayDone = finishes.has(PLAN_DAYS) && dayNumber >= PLAN_DAYS - 1;
  const isOver = lastDayDone || dayNumber > PLAN_DAYS;
  const status = plan.replacedOn ? 'replaced' : isOver ? 'completed' : 'active';

  const days = Array.from({ length: PLAN_DAYS }, (_, index): DayStanding => {
    const completedAt = finishes.get(index + 1) ?? null;
    return {
      dayNumber: index + 1,
      status: completedAt ? 'done' : openDayStatus(index + 1, dayNumber, status),
      completedAt,
    };
  });
  const firstWith = (wanted: DayStatus): number | null =>
    (status === 'active' && days.find((day) => day.status === wanted)?.dayNumber) || null;
  const catchUpDay = firstWith('missed');

  return {
    status,
    dayNumber,
    days,
    catchUpDay,
    startableDays: [catchUpDay, firstWith('today')].filter((day) => day !== null),
    catchUpClosesSoon: catchUpDay !== null && dayNumber >= CATCH_UP_WARNING_DAY,
    restAdvised:
      logs.filter((log) => log.finishedAt && log.localDate === today).length >= SESSIONS_BEFORE_REST,
  };
}
