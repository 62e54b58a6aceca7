import { easedId, type ExerciseLibrary } from '../content/exercise';
import type { IntakeAnswers } from '../intake/answers';
import { easesFirstWeek } from '../intake/screening';
import type { PlanContent, PlanDay } from '../plan/generate';
import { weekOfDay } from '../plan/weeks';
import { oldestFirst, type SessionLog } from '../sessions/log';
import { HIGH_PAIN, painRatings } from '../sessions/metrics';

export interface EasierOffer {
  reason: 'high_rating' | 'eased_week_over' | 'hurt_before';
  /** The day's exercises if the member accepts. */
  exerciseIds: string[];
}

/** What hurt, until the member finishes a session that holds it with no swap and no pain. */
function stillTender(content: PlanContent, logs: readonly SessionLog[]): Set<string> {
  const tender = new Set<string>();
  for (const log of oldestFirst(logs)) {
    const planned = log.planId === content.planId ? content.days[log.dayNumber - 1]?.exerciseIds : [];
    for (const id of planned ?? []) {
      if (log.finishedAt && !log.swappedExerciseIds.includes(id)) tender.delete(id);
    }
    for (const { exerciseId } of log.painEvents) tender.add(exerciseId);
  }
  return tender;
}

function firstComfortable(library: ExerciseLibrary, id: string, tender: ReadonlySet<string>): string {
  const easier = easedId(library, id);
  return tender.has(id) && easier !== id ? firstComfortable(library, easier, tender) : id;
}

/** Whether to offer easier versions before a day's session. The plan itself never changes. */
export function easierOffer(
  content: PlanContent,
  day: PlanDay,
  answers: Pick<IntakeAnswers, 'duration' | 'intensity'>,
  logs: readonly SessionLog[],
): EasierOffer | null {
  const pastFirstWeek = ({ dayNumber }: { dayNumber: number }): boolean => weekOfDay(dayNumber) > 1;
  const leavesEasedWeek =
    easesFirstWeek(answers) &&
    pastFirstWeek(day) &&
    !logs.some((log) => log.planId === content.planId && log.finishedAt && pastFirstWeek(log));
  const ratedHigh = (painRatings(logs).at(-1) ?? 0) >= HIGH_PAIN;
  const reason = ratedHigh ? 'high_rating' : leavesEasedWeek ? 'eased_week_over' : 'hurt_before';

  const tender = stillTender(content, logs);
  const exerciseIds = day.exerciseIds
    .map((id) => (reason === 'hurt_before' ? id : easedId(content.exercises, id)))
    .map((id) => firstComfortable(content.exercises, id, tender));
  return exerciseIds.some((id, index) => id !== day.exerciseIds[index]) ? { reason, exerciseIds } : null;
}
