import { locationSchema, painDurationSchema, triggerSchema, type DailyMinutes } from '@back-and-neck/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { contentVersions } from './content';
import { ofUser } from './users';

export const locationEnum = pgEnum('pain_location', locationSchema.enum);
export const durationEnum = pgEnum('pain_duration', painDurationSchema.enum);
export const triggerEnum = pgEnum('pain_trigger', triggerSchema.enum);
export const outcomeEnum = pgEnum('intake_outcome', ['plan_created', 'stopped']);

export const intakes = pgTable(
  'intakes',
  {
    id: uuid().primaryKey(),
    /** Orders a member's intakes even when the clock does not. */
    arrival: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(...ofUser),
    location: locationEnum().notNull(),
    intensity: smallint().notNull(),
    duration: durationEnum().notNull(),
    triggers: triggerEnum().array().notNull(),
    redFlags: boolean().array().notNull(),
    minutesPref: smallint().$type<DailyMinutes>(),
    outcome: outcomeEnum().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.arrival),
    check('intensity_on_scale', sql`intensity between 0 and 10`),
    check('four_red_flags', sql`cardinality(red_flags) = 4`),
    check('known_minutes', sql`minutes_pref in (10, 15)`),
    check(
      'plan_only_when_safe',
      sql`outcome = 'stopped' or (intensity < 9 and true <> all(red_flags) and minutes_pref is not null)`,
    ),
  ],
);

/** A plan's status and its days' are derived by `planStanding`, never stored. */
export const plans = pgTable(
  'plans',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(...ofUser),
    intakeId: uuid()
      .notNull()
      .unique()
      .references(() => intakes.id, { onDelete: 'cascade' }),
    contentVersion: integer()
      .notNull()
      .references(() => contentVersions.version),
    /** Null while the plan waits for access to open. */
    startDate: date(),
    replacedOn: date(),
  },
  (table) => [
    unique('plan_and_its_member').on(table.userId, table.id),
    uniqueIndex('one_current_plan_a_member')
      .on(table.userId)
      .where(sql`replaced_on is null`),
  ],
);

export const planDays = pgTable(
  'plan_days',
  {
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    dayNumber: smallint().notNull(),
    exerciseIds: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.planId, table.dayNumber] }),
    check('day_in_plan', sql`day_number between 1 and 28`),
  ],
);
