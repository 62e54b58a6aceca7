import { localDateOf, type LocalDate } from '../calendar';
import { oldestFirst, type SessionLog } from '../sessions/log';
import { doctorAdviceReason } from '../sessions/metrics';

/** The banner for two high ratings stays until a lower one. Advice on a single 9 or 10 is for that day only. */
export function doctorAdviceOn(
  today: LocalDate,
  logs: readonly SessionLog[],
): ReturnType<typeof doctorAdviceReason> {
  const reason = doctorAdviceReason(logs);
  const lastRated = oldestFirst(logs)
    .filter(({ painAfter }) => painAfter !== null)
    .at(-1);
  // A session can end on a later date than it began: past midnight, or after Resume.
  const endedOn = lastRated?.finishedAt && localDateOf(new Date(lastRated.finishedAt));
  return reason === 'severe' && lastRated?.localDate !== today && endedOn !== today ? null : reason;
}
