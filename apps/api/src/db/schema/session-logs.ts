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
import { planDays } from './program';
import { ofUser } from './users';

export const sessionLogs = pgTable(
  'session_logs',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(...ofUser),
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
    index().on(table.userId),
    index().on(table.planId, table.dayNumber),
    foreignKey({
      name: 'log_of_a_plan_day',
      columns: [table.planId, table.dayNumber],
      foreignColumns: [planDays.planId, planDays.dayNumber],
    }).onDelete('cascade'),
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
    exerciseId: text().notNull(),
    replacementId: text(),
    at: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionLogId, table.id] })],
);
