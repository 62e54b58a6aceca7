import { PLAN_WEEKS, WEEK_DAYS } from '../plan/weeks';
import type { SessionLog } from '../sessions/log';
import { minutesMoved, weeklyFigures, type WeekFigures } from '../sessions/metrics';
import { counted, painTenths, writtenPain } from '../words';

export type PainTrend = 'lower' | 'same' | 'higher' | 'unknown';

export interface Recap {
  title: string;
  lines: string[];
  trend: PainTrend;
}

/** Ratings wobble by a point from day to day, so a smaller change is not called one. */
const NOTICEABLE_TENTHS = 10;

function painTrend(earlier: number | null, later: number | null): PainTrend {
  if (earlier === null || later === null) return 'unknown';
  const gap = painTenths(later) - painTenths(earlier);
  if (Math.abs(gap) < NOTICEABLE_TENTHS) return 'same';
  return gap < 0 ? 'lower' : 'higher';
}

function comparePain(earlier: WeekFigures | undefined, later: WeekFigures | undefined): [PainTrend, string] {
  if (later?.averagePain == null) return ['unknown', `Week ${later?.week} has no pain rating to go by.`];
  const average = `Your average pain in week ${later.week} was ${writtenPain(later.averagePain)}`;
  if (earlier?.averagePain == null) return ['unknown', `${average}.`];
  const trend = painTrend(earlier.averagePain, later.averagePain);
  const relation = trend === 'same' ? 'about the same as' : `${trend} than`;
  return [trend, `${average}, ${relation} ${writtenPain(earlier.averagePain)} in week ${earlier.week}.`];
}

/** One line on a finished session, such as "10 minutes · pain 4 out of 10 · 1 exercise eased". */
export function sessionSummary(log: SessionLog): string {
  const minutes = minutesMoved([log]);
  const eased = log.swappedExerciseIds.length;
  const skipped = log.painEvents.filter(({ replacementId }) => replacementId === null).length;
  return [
    minutes ? counted(minutes, 'minute') : 'Under a minute',
    log.painAfter !== null && `pain ${log.painAfter} out of 10`,
    eased && `${counted(eased, 'exercise')} eased`,
    skipped && `${skipped} left out`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Null unless `dayNumber` is a week's last day. */
export function weekRecap(planId: string, logs: readonly SessionLog[], dayNumber: number): Recap | null {
  const weeks = weeklyFigures(planId, logs);
  const week = weeks.find((figures) => figures.week * WEEK_DAYS === dayNumber);
  if (!week) return null;
  const [trend, pain] = comparePain(weeks[week.week - 2], week);
  const days = week.daysDone
    ? `You moved on ${week.daysDone} of ${WEEK_DAYS} days.`
    : 'Any day is a good day to begin again.';
  const advice = trend === 'higher' ? ['Go gently, and ask a physiotherapist if it keeps rising.'] : [];
  return { title: `Your week ${week.week}`, lines: [days, pain, ...advice], trend };
}

const CLOSING_WORDS: Record<PainTrend, string> = {
  lower: 'Pain can come and go, and regular movement may help to keep it down.',
  same: 'Four weeks is not always enough. A physiotherapist or a doctor can look at what else may help.',
  higher: 'Please talk to a doctor or a physiotherapist before you start another plan.',
  unknown: `Without ratings in both week 1 and week ${PLAN_WEEKS}, we cannot say how your pain changed.`,
};

/** Week 1 beside week 4. It reports the ratings, and claims no cause. */
export function planRecap(planId: string, logs: readonly SessionLog[]): Recap {
  const weeks = weeklyFigures(planId, logs);
  const [trend, pain] = comparePain(weeks[0], weeks.at(-1));
  return { title: 'Your four weeks', lines: [pain, CLOSING_WORDS[trend]], trend };
}
