import type { PlanStanding } from '../plan/standing';
import type { SessionPlace } from './state';

/** For this long a session counts as running, so midnight or an expiry cannot take it away. */
const RUNNING_MS = 3 * 60 * 60 * 1000;

interface ResumeSituation {
  planId: string;
  standing: Pick<PlanStanding, 'days' | 'startableDays'>;
  hasAccess: boolean;
  /** True after a stopped retake. */
  onHold: boolean;
  now: Date;
}

/** Whether an interrupted session may go on. Its log is kept either way. */
export function canResume({ log, stage }: SessionPlace, situation: ResumeSituation): boolean {
  const { planId, standing, hasAccess, onHold, now } = situation;
  if (onHold || log.planId !== planId) return false;
  const running = Math.abs(now.getTime() - Date.parse(log.startedAt)) < RUNNING_MS;
  // A rating given much later would not be about the session.
  if (stage === 'rating') return running;
  if (standing.days[log.dayNumber - 1]?.status === 'done') return false;
  return running || (hasAccess && standing.startableDays.includes(log.dayNumber));
}
