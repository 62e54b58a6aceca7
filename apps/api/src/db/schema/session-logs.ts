import { sql } from 'drizzle-orm';
import {
  check,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { plans } from './program';

export const LOG_OF_OWN_PLAN = 'log_of_own_plan';

export const sessionLogs = pgTable(
  'session_logs',
  {
    id: uuid().primaryKey(),
    userId: uuid().notNull(),
    revision: integer().notNull(),
    planId: uuid().notNull(),
    dayNumber: smallint().notNull(),
    localDate: date().notNull(),
    startedAt: instant().notNull(),
    finishedAt: instant(),
    activeSeconds: integer().notNull(),
    painAfter: smallint(),
    swappedExerciseIds: text().array().notNull(),
  },
  (table) => [
    index().on(table.userId, table.planId),
    foreignKey({
      name: LOG_OF_OWN_PLAN,
      columns: [table.userId, table.planId],
      foreignColumns: [plans.userId, plans.id],
    }).onDelete('cascade'),
    check('logged_day_in_plan', sql`day_number between 1 and 28`),
    check('pain_on_scale', sql`pain_after between 0 and 10`),
  ],
);

export const painEvents = pgTable(
  'pain_events',
  {
    sessionLogId: uuid()
      .notNull()
      .references(() => sessionLogs.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    /** Its place among the session's presses. */
    ordinal: smallint().notNull(),
    exerciseId: text().notNull(),
    replacementId: text(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionLogId, table.id] })],
);
