import type { Instant } from '@back-and-neck/domain';
import { customType } from 'drizzle-orm/pg-core';

/** A moment, read and written as the domain's ISO text. */
export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
