import { entitlementStatusSchema, productSchema } from '@back-and-neck/domain';
import { boolean, pgEnum, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { ofUser } from './users';

export const entitlementStatusEnum = pgEnum('entitlement_status', entitlementStatusSchema.enum);
export const productEnum = pgEnum('product', productSchema.enum);

export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(...ofUser),
  status: entitlementStatusEnum().notNull(),
  product: productEnum(),
  expiresAt: instant(),
  cohortEarly: boolean().notNull().default(false),
});
