import { NO_ENTITLEMENT, type Program } from '@back-and-neck/domain';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/users';
import { signedOut } from '../../http/refusal';

const iso = (column: string): SQL =>
  sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

const answers = sql`json_build_object(
  'location', i.location, 'intensity', i.intensity, 'duration', i.duration,
  'triggers', i.triggers, 'redFlags', i.red_flags, 'minutesPref', i.minutes_pref)`;

const account = sql`json_build_object(
  'id', users.id, 'role', users.role, 'displayName', users.display_name, 'timezone', users.timezone,
  'reminderEnabled', users.reminder_enabled, 'reminderSlot', users.reminder_slot)`;

const entitlement = sql`coalesce((
  select json_build_object(
    'status', e.status, 'product', e.product, 'expiresAt', ${iso('e.expires_at')},
    'cohortEarly', e.cohort_early, 'willRenew', e.will_renew)
  from entitlements e where e.user_id = users.id
), ${JSON.stringify(NO_ENTITLEMENT)}::text::json)`;

const latestIntake = sql`(
  select json_build_object('id', i.id, 'createdAt', ${iso('i.created_at')}, 'outcome', i.outcome, 'answers', ${answers})
  from intakes i where i.user_id = users.id order by i.arrival desc limit 1)`;

const plansNewestFirst = sql`array(
  select json_build_object('id', p.id, 'startDate', p.start_date, 'replacedOn', p.replaced_on, 'answers', ${answers})
  from plans p join intakes i on i.id = p.intake_id where p.user_id = users.id order by i.arrival desc)`;

const logs = sql`array(
  select log from (
    select l.id, l.revision, l.plan_id as "planId", l.day_number as "dayNumber", l.local_date as "localDate",
      ${iso('l.started_at')} as "startedAt", ${iso('l.finished_at')} as "finishedAt",
      l.active_seconds as "activeSeconds", l.pain_after as "painAfter",
      l.swapped_exercise_ids as "swappedExerciseIds",
      array(
        select json_build_object('id', e.id, 'exerciseId', e.exercise_id, 'replacementId', e.replacement_id, 'at', ${iso('e.at')})
        from pain_events e where e.session_log_id = l.id order by e.ordinal
      ) as "painEvents"
    from session_logs l where l.user_id = users.id
  ) log)`;

const programJson = sql<string>`json_build_object(
  'account', ${account}, 'entitlement', ${entitlement}, 'latestIntake', ${latestIntake},
  'plans', ${plansNewestFirst}, 'logs', ${logs})::text`;

/** Every opening of the app asks for this, so one prepared query has the database write the whole reply. */
export function prepareProgramJson(db: Database): (userId: string) => Promise<string> {
  const query = db
    .select({ programJson })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('read_program');
  return async (userId) => {
    const [row] = await query.execute({ userId });
    if (!row) throw signedOut();
    return row.programJson;
  };
}

export async function readProgram(db: Database, userId: string): Promise<Program> {
  return JSON.parse(await prepareProgramJson(db)(userId));
}
