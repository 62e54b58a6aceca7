import { reminderSlotSchema, roleSchema, signInProviderSchema } from '@back-and-neck/domain';
import { boolean, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const roleEnum = pgEnum('role', roleSchema.enum);
export const reminderSlotEnum = pgEnum('reminder_slot', reminderSlotSchema.enum);
export const providerEnum = pgEnum('provider', signInProviderSchema.enum);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    provider: providerEnum().notNull(),
    /** The provider's id for this person. */
    subject: text().notNull(),
    /** Encrypted. Kept only for Apple, which asks that deleting an account revokes it. */
    revocationToken: text(),
    role: roleEnum().notNull().default('member'),
    displayName: text(),
    createdAt: instant().notNull(),
    disclaimerAcceptedAt: instant().notNull(),
    reminderEnabled: boolean().notNull().default(false),
    reminderSlot: reminderSlotEnum().notNull().default('morning'),
    timezone: text().notNull().default('UTC'),
    pushToken: text(),
  },
  (table) => [unique('one_user_an_identity').on(table.provider, table.subject)],
);

/** For `.references(...ofUser)`: the row goes when the account does. */
export const ofUser = [() => users.id, { onDelete: 'cascade' }] as const;
