import type { SessionLog } from '@back-and-neck/domain';
import { and, eq, getTableColumns, sql, type Placeholder } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { driverFault } from '../../db/faults';
import { LOG_OF_OWN_PLAN, sessionLogs } from '../../db/schema/session-logs';

type LogValues = Record<keyof typeof sessionLogs.$inferSelect, Placeholder>;

const logValues = Object.fromEntries(
  Object.keys(getTableColumns(sessionLogs)).map((name) => [name, sql.placeholder(name)]),
) as LogValues;

// The domain's `supersedes`, decided inside the write so that racing copies can't undo each other.
const isOwnAndNewer = sql`session_logs.user_id = excluded.user_id
  and (excluded.finished_at is not null, excluded.revision)
    > (session_logs.finished_at is not null, session_logs.revision)`;

const insertPainEvents = sql`
  insert into pain_events (session_log_id, id, ordinal, exercise_id, replacement_id, at)
  select saved.id, (event->>'id')::uuid, ordinal, event->>'exerciseId', event->>'replacementId', (event->>'at')::timestamptz
  from saved, json_array_elements(${sql.placeholder('painEvents')}::text::json) with ordinality as events (event, ordinal)
  on conflict do nothing`;

async function ownsLog(db: Database, userId: string, id: string): Promise<boolean> {
  return (await db.$count(sessionLogs, and(eq(sessionLogs.id, id), eq(sessionLogs.userId, userId)))) > 0;
}

/** One statement stores a log with its pain events. It answers false when the plan or the id is not the member's. */
export function prepareSaveLog(db: Database): (userId: string, log: SessionLog) => Promise<boolean> {
  const saved = db.$with('saved').as(
    db
      .insert(sessionLogs)
      .values(logValues)
      .onConflictDoUpdate({
        target: sessionLogs.id,
        set: {
          revision: sql`excluded.revision`,
          finishedAt: sql`excluded.finished_at`,
          activeSeconds: sql`excluded.active_seconds`,
          painAfter: sql`excluded.pain_after`,
          swappedExerciseIds: sql`excluded.swapped_exercise_ids`,
        },
        setWhere: isOwnAndNewer,
      })
      .returning({ id: sessionLogs.id }),
  );
  const presses = db.$with('presses', {}).as(insertPainEvents);
  const query = db.with(saved, presses).select().from(saved).prepare('save_log');

  return async (userId, log) => {
    try {
      const written = await query.execute({ ...log, userId, painEvents: JSON.stringify(log.painEvents) });
      return written.length > 0 || (await ownsLog(db, userId, log.id));
    } catch (error) {
      if (driverFault(error).constraint === LOG_OF_OWN_PLAN) return false;
      throw error;
    }
  };
}
