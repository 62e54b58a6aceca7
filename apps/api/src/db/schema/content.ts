import type { Catalog } from '@back-and-neck/domain';
import { customType, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** Never changed or deleted, since a plan keeps the version that it was made from. */
export const contentVersions = pgTable('content_versions', {
  version: integer().primaryKey().generatedByDefaultAsIdentity(),
  hash: text().notNull(),
  catalog: jsonb().$type<Catalog>().notNull(),
  publishedAt: instant().notNull(),
});

export const media = pgTable('media', {
  key: text().primaryKey(),
  bytes: bytes().notNull(),
});
