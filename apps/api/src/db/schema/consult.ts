import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, smallint, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { ofUser } from './users';

export const bookingStatusEnum = pgEnum('booking_status', [
  'booked',
  'in_call',
  'completed',
  'cancelled',
  'no_show',
]);

export const slots = pgTable(
  'slots',
  {
    id: uuid().primaryKey().defaultRandom(),
    physioId: uuid()
      .notNull()
      .references(...ofUser),
    startsAt: instant().notNull(),
    lengthMin: smallint().notNull().default(30),
  },
  (table) => [unique('one_slot_a_start').on(table.physioId, table.startsAt)],
);

export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey().defaultRandom(),
    slotId: uuid()
      .notNull()
      .references(() => slots.id, { onDelete: 'cascade' }),
    memberId: uuid()
      .notNull()
      .references(...ofUser),
    physioId: uuid()
      .notNull()
      .references(...ofUser),
    status: bookingStatusEnum().notNull().default('booked'),
    roomId: uuid().notNull().unique().defaultRandom(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.memberId),
    index().on(table.physioId),
    uniqueIndex('one_booking_a_slot')
      .on(table.slotId)
      .where(sql`status <> 'cancelled'`),
  ],
);
